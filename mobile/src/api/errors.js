import { Refusal } from '@porchlight/core/refusal';

const REASONS = {
  'permission-denied': 'notAllowed',
  'not-found': 'notFound',
  unauthenticated: 'signInAgain',
  'functions/unauthenticated': 'signInAgain',
  'auth/user-token-expired': 'signInAgain',
  unavailable: 'unreachable',
  aborted: 'unreachable',
  'deadline-exceeded': 'unreachable',
  // The SDK reports a dropped connection as 'internal'. A failed action has `details.reason` instead.
  'functions/internal': 'unreachable',
  'functions/unknown': 'unreachable',
  'functions/not-found': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/resource-exhausted': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'passwordLocked',
  'auth/invalid-email': 'badEmail',
  'auth/invalid-credential': 'passwordWrong',
  'auth/user-disabled': 'passwordWrong',
  'auth/user-not-found': 'passwordWrong',
  'auth/wrong-password': 'passwordWrong',
};

export function asRefusal(error) {
  if (error.details?.reason) return new Refusal(error.details.reason, error.details.values);
  return REASONS[error.code] ? new Refusal(REASONS[error.code]) : error;
}

export function throwAsRefusal(error) {
  throw asRefusal(error);
}
