import account from './pt-BR/account.json';
import common from './pt-BR/common.json';
import customers from './pt-BR/customers.json';
import errors from './pt-BR/errors.json';
import forms from './pt-BR/forms.json';
import inbox from './pt-BR/inbox.json';
import leads from './pt-BR/leads.json';
import lock from './pt-BR/lock.json';
import messages from './pt-BR/messages.json';
import notes from './pt-BR/notes.json';
import photos from './pt-BR/photos.json';
import push from './pt-BR/push.json';
import review from './pt-BR/review.json';
import savedReplies from './pt-BR/savedReplies.json';
import search from './pt-BR/search.json';
import settings from './pt-BR/settings.json';
import tasks from './pt-BR/tasks.json';
import thread from './pt-BR/thread.json';

export const ptBR = {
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
