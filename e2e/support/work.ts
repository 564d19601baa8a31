import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Api, Member } from './api';

const METRES_PER_DEGREE_LATITUDE = 111_195;

export const OFFICE = { lat: 13.7563, lng: 100.5018 };

/** Options of `openApp` for a phone that allows location. */
export const buildPhoneAt = (metresNorth: number, accuracy = 12) => ({
  permissions: ['geolocation'],
  geolocation: {
    latitude: OFFICE.lat + metresNorth / METRES_PER_DEGREE_LATITUDE,
    longitude: OFFICE.lng,
    accuracy,
  },
});

export const createCompany = async (api: Api) => {
  const company = await api.createOrganisation('work');
  return {
    admin: company.admin,
    manager: await company.addMember('manager', 'Mali Manager'),
    member: await company.addMember('member', 'Anan Member'),
  };
};

export const createTask = (creator: Member, assignee: Member, title: string) =>
  creator.callApi('POST', '/tasks', { id: randomUUID(), title, assigneeId: assignee.userId });

/** Presses the centre of `target` and moves down by `distance` pixels. */
export const dragDown = async (page: Page, target: Locator, distance: number) => {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('the drag target has no bounding box');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.down();
  for (let offset = 0; offset <= distance; offset += 5) {
    await page.mouse.move(x, y + offset);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
};
