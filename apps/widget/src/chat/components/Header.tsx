import type { JSX } from 'preact';

import { CHAT_ICON, CLOSE_ICON, PERSON_ICON } from '../../iconPaths';
import { text } from '../text';
import { Icon } from './Icon';

interface HeaderProps {
  title: string;
  onEditProfile: () => void;
  onClose?: () => void;
}

export function Header({ title, onEditProfile, onClose }: HeaderProps): JSX.Element {
  return (
    <header>
      <span class="avatar">
        <Icon path={CHAT_ICON} />
      </span>
      <div class="heading">
        <h1>{title}</h1>
        <p>{text.subtitle}</p>
      </div>
      <button class="icon-button" aria-label={text.profileTitle} onClick={onEditProfile}>
        <Icon path={PERSON_ICON} />
      </button>
      {onClose && (
        <button class="icon-button" aria-label={text.close} onClick={onClose}>
          <Icon path={CLOSE_ICON} />
        </button>
      )}
    </header>
  );
}
