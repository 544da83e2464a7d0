import account from './en/account.json';
import common from './en/common.json';
import customers from './en/customers.json';
import errors from './en/errors.json';
import forms from './en/forms.json';
import inbox from './en/inbox.json';
import leads from './en/leads.json';
import lock from './en/lock.json';
import messages from './en/messages.json';
import notes from './en/notes.json';
import photos from './en/photos.json';
import push from './en/push.json';
import review from './en/review.json';
import savedReplies from './en/savedReplies.json';
import search from './en/search.json';
import settings from './en/settings.json';
import tasks from './en/tasks.json';
import thread from './en/thread.json';

export const en = {
  account,
  common,
  customers,
  errors,
  forms,
  inbox,
  leads,
  messages,
  notes,
  photos,
  push,
  review,
  savedReplies,
  search,
  lock,
  settings,
  tasks,
  thread,
};
