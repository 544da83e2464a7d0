import type { Attachment } from '@baton/contracts';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';

import { downloadAttachment } from '../api';
import { text } from '../text';
import type { VisitorSession } from '../VisitorSession';
import { LoadError } from './LoadError';

interface PhotoProps {
  attachment: Attachment;
  session: VisitorSession;
}

/** Downloads the file itself, because an img element cannot send the Authorization header. */
export function Photo({ attachment, session }: PhotoProps): JSX.Element {
  const { id, width, height } = attachment;
  const [objectUrl, setObjectUrl] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    const download = session
      .callApi(token => downloadAttachment(token, id))
      .then(blob => URL.createObjectURL(blob));
    download.then(setObjectUrl, () => setHasFailed(true));
    return () => {
      download.then(
        url => URL.revokeObjectURL(url),
        () => undefined
      );
    };
  }, [id, session, hasFailed]);

  if (hasFailed) {
    return <LoadError message={text.photoFailed} onRetry={() => setHasFailed(false)} />;
  }
  return (
    <a
      class="photo"
      href={objectUrl}
      target="_blank"
      style={{ aspectRatio: `${width} / ${height}` }}
    >
      {objectUrl && <img src={objectUrl} alt={text.photo} />}
    </a>
  );
}
