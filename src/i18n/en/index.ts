import { backup } from './backup';
import { boardExport } from './boardExport';
import { boards } from './boards';
import { capture } from './capture';
import { common } from './common';
import { editor } from './editor';
import { exchange } from './exchange';
import { library } from './library';
import { paywall } from './paywall';
import { settings } from './settings';
import { style } from './style';
import { widget } from './widget';

export const en = {
  backup,
  boardExport,
  boards,
  capture,
  common,
  editor,
  exchange,
  library,
  paywall,
  settings,
  style,
  widget,
};
