import type { JSX } from 'preact';
import { useEffect, useLayoutEffect, useState } from 'preact/hooks';

import { applyBrandColor } from '../../brandColor';
import type { ChatController } from '../ChatController';
import { postToPage } from '../page';
import { text } from '../text';
import { Composer } from './Composer';
import { Header } from './Header';
import { ProfileSheet } from './ProfileSheet';
import { Transcript } from './Transcript';

export function Chat({ controller }: { controller: ChatController }): JSX.Element {
  const [state, setState] = useState(controller.store.state);
  const [isEditingProfile, setIsEditingProfile] = useState(false);
  const { widget, hasLoader, isOpen } = state;

  useLayoutEffect(() => controller.store.addListener(setState), [controller]);
  useLayoutEffect(() => applyBrandColor(document.documentElement, widget.color), [widget.color]);
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape' && !event.isComposing && !isEditingProfile) {
        closeChat();
      }
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, [isEditingProfile]);

  return (
    <>
      <Header
        title={widget.organization_name}
        onEditProfile={() => setIsEditingProfile(true)}
        onClose={hasLoader ? closeChat : undefined}
      />
      <main>
        <p class="banner" role="status">
          {state.isOffline ? text.offline : state.isThrottled && text.throttled}
        </p>
        {/* A closed chat downloads no photos, and reopens at its newest message. */}
        {isOpen && (
          <Transcript
            controller={controller}
            state={state}
            onEditProfile={() => setIsEditingProfile(true)}
          />
        )}
        <Composer
          value={state.composerText}
          shouldFocus={hasLoader && isOpen && !isEditingProfile}
          onChange={value => controller.setComposerText(value)}
          onSend={body => controller.outbox.enqueueMessage(body)}
        />
      </main>
      {isEditingProfile && (
        <ProfileSheet
          profile={state.profile}
          onSave={profile => controller.saveProfile(profile)}
          onClose={() => setIsEditingProfile(false)}
        />
      )}
    </>
  );
}

function closeChat(): void {
  postToPage({ type: 'close' });
}
