import account from './en/account.json';
import common from './en/common.json';
import errors from './en/errors.json';
import inbox from './en/inbox.json';
import photos from './en/photos.json';
import push from './en/push.json';
import savedReplies from './en/savedReplies.json';
import search from './en/search.json';
import lock from './en/lock.json';
import settings from './en/settings.json';
import thread from './en/thread.json';

export const en = {
  account,
  common,
  errors,
  inbox,
  photos,
  push,
  savedReplies,
  search,
  lock,
  settings,
  thread,
};
