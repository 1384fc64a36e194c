import { language } from '../format';
import { en } from './en';
import { tr } from './tr';

export const t = language === 'tr' ? tr : en;
