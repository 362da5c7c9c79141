import { difference } from 'es-toolkit';

import licences from '../assets/licences.json';
import { listCredits } from '../dev/licences/credits';
import { listPackageNotices } from '../dev/licences/packageNotices';
import { dependencies } from '../package.json';

test('every dependency in package.json has a notice', () => {
  const listedNames = licences.packages.map(({ name }) => name);

  expect(difference(Object.keys(dependencies), listedNames)).toEqual([]);
});

test('assets/licences.json is the current output of `npm run licences`', () => {
  expect(licences).toEqual({ credits: listCredits(), packages: listPackageNotices() });
});

test('an indirect dependency has its copyright line and its permission notice', () => {
  const notice = licences.packages.find(({ name }) => name === 'eventemitter3');

  expect(notice?.text).toMatch(/Copyright \(c\) 2014 Arnout Kazemier\n\nPermission is hereby/);
});
