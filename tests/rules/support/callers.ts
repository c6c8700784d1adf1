export const COMPANY_ID = 'company';
export const OTHER_COMPANY_ID = 'other-company';
export const AUTH_TIME_MS = Date.parse('2026-01-01T00:00:00Z');

const employeeClaims = { companyId: COMPANY_ID, role: 'employee' };
const officeClaims = { companyId: COMPANY_ID, role: 'office' };

/** By user id: the token's claims, and the fields in which the user document differs from them. */
export const ACCOUNTS = {
  owner: { claims: employeeClaims, stored: {} },
  colleague: { claims: employeeClaims, stored: {} },
  office: { claims: officeClaims, stored: {} },
  otherOffice: {
    claims: { ...officeClaims, companyId: OTHER_COMPANY_ID },
    stored: {},
  },
  deactivated: { claims: officeClaims, stored: { isActive: false } },
  demoted: { claims: officeClaims, stored: { role: 'employee' } },
  revoked: {
    claims: officeClaims,
    stored: { sessionsValidFrom: AUTH_TIME_MS + 1000 },
  },
};

export type UserId = keyof typeof ACCOUNTS;
export type Caller = UserId | 'signedOut';

export function getDisplayName(userId: string) {
  return `Name of ${userId}`;
}

export function buildUser(userId: string, fields = {}) {
  return {
    ...employeeClaims,
    displayName: getDisplayName(userId),
    isActive: true,
    sessionsValidFrom: null,
    ...fields,
  };
}
