import account from './es/account.json';
import common from './es/common.json';
import customers from './es/customers.json';
import errors from './es/errors.json';
import forms from './es/forms.json';
import inbox from './es/inbox.json';
import leads from './es/leads.json';
import lock from './es/lock.json';
import messages from './es/messages.json';
import notes from './es/notes.json';
import photos from './es/photos.json';
import push from './es/push.json';
import review from './es/review.json';
import savedReplies from './es/savedReplies.json';
import search from './es/search.json';
import settings from './es/settings.json';
import tasks from './es/tasks.json';
import thread from './es/thread.json';

export const es = {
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
