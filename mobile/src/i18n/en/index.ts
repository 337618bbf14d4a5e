import auth from './auth.json';
import chores from './chores.json';
import common from './common.json';
import errors from './errors.json';
import home from './home.json';
import keepsakes from './keepsakes.json';
import kidMode from './kidMode.json';
import kids from './kids.json';
import lessons from './lessons.json';
import lessonTexts from './lessonTexts.json';
import nav from './nav.json';
import pin from './pin.json';
import pro from './pro.json';
import questlines from './questlines.json';
import scenes from './scenes.json';
import score from './score.json';
import settings from './settings.json';
import setup from './setup.json';
import studio from './studio.json';
import sync from './sync.json';

export const en = {
  auth,
  chores,
  common,
  errors,
  home,
  keepsakes,
  kidMode,
  kids,
  lessons,
  lessonTexts,
  nav,
  pin,
  pro,
  questlines,
  scenes,
  score,
  settings,
  setup,
  studio,
  sync,
};
