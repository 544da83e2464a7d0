import { chat as en } from '../i18n/en';
import { chat as es } from '../i18n/es';
import { language } from '../i18n/language';
import { chat as ptBR } from '../i18n/ptBR';

export const text = { en, es, 'pt-BR': ptBR }[language];
