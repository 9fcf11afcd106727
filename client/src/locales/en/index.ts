import { account } from './account';
import { activity } from './activity';
import { booking } from './booking';
import { chat } from './chat';
import { child } from './child';
import { common } from './common';
import { completion } from './completion';
import { errors } from './errors';
import { home } from './home';
import { location } from './location';
import { notifications } from './notifications';
import { order } from './order';
import { payment } from './payment';
import { picker } from './picker';
import { signIn } from './signIn';
import { sos } from './sos';
import { trip } from './trip';

export const en = {
  account,
  activity,
  booking,
  chat,
  child,
  common,
  completion,
  errors,
  home,
  location,
  notifications,
  order,
  payment,
  picker,
  signIn,
  sos,
  trip,
};
