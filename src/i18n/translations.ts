import common from './fragments/common.json';
import auth from './fragments/auth.json';
import settings from './fragments/settings.json';
import today from './fragments/today.json';
import sync from './fragments/sync.json';
import site from './fragments/site.json';
import week from './fragments/week.json';
import reports from './fragments/reports.json';
import media from './fragments/media.json';
import timesheet from './fragments/timesheet.json';
import absence from './fragments/absence.json';
import me from './fragments/me.json';
import office from './fragments/office.json';
import dispatch from './fragments/dispatch.json';
import cover from './fragments/cover.json';
import chat from './fragments/chat.json';
import material from './fragments/material.json';
import documents from './fragments/documents.json';
import push from './fragments/push.json';
import notifications from './fragments/notifications.json';
import permissions from './fragments/permissions.json';
import privacy from './fragments/privacy.json';
import type { Language } from '../domain/schemas/language';

const de = {
  common: common.de,
  auth: auth.de,
  settings: settings.de,
  today: today.de,
  sync: sync.de,
  site: site.de,
  week: week.de,
  reports: reports.de,
  media: media.de,
  timesheet: timesheet.de,
  absence: absence.de,
  me: me.de,
  office: office.de,
  dispatch: dispatch.de,
  cover: cover.de,
  chat: chat.de,
  material: material.de,
  documents: documents.de,
  push: push.de,
  notifications: notifications.de,
  permissions: permissions.de,
  privacy: privacy.de,
};

export type Translation = typeof de;

const en: Translation = {
  common: common.en,
  auth: auth.en,
  settings: settings.en,
  today: today.en,
  sync: sync.en,
  site: site.en,
  week: week.en,
  reports: reports.en,
  media: media.en,
  timesheet: timesheet.en,
  absence: absence.en,
  me: me.en,
  office: office.en,
  dispatch: dispatch.en,
  cover: cover.en,
  chat: chat.en,
  material: material.en,
  documents: documents.en,
  push: push.en,
  notifications: notifications.en,
  permissions: permissions.en,
  privacy: privacy.en,
};

export function loadTranslation(language: Language): Translation {
  return language === 'en' ? en : de;
}
