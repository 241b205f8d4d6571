export const ROLES = ['member', 'admin'];

/** The most households that a family can have, archived ones included. */
export const HOUSEHOLDS_MAX = 1000;
