import fs from 'node:fs';
import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import plist from 'plist';

export const ANDROID_MAIN = 'android/app/src/main';
export const KOTLIN = `${ANDROID_MAIN}/java/jp/sumizumi/app`;
export const IOS_FOLDERS = ['ios/Sumizumi', 'ios/SumizumiWidget', 'ios/Shared'];

export const absolute = file => path.resolve(__dirname, '../..', file);
export const exists = file => fs.existsSync(absolute(file));
export const read = file => fs.readFileSync(absolute(file), 'utf8');
export const readPlist = file => plist.parse(read(file));

export const filesIn = folder =>
  fs
    .readdirSync(absolute(folder), {recursive: true})
    .map(name => `${folder}/${name}`)
    .filter(
      file => !file.includes('/.') && fs.statSync(absolute(file)).isFile(),
    );

/** Throws on XML that is not well formed. */
export const xmlElements = (file, tag) =>
  Array.from(
    new DOMParser({onError: onWarningStopParsing})
      .parseFromString(read(file), 'text/xml')
      .getElementsByTagName(tag),
  );

export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
