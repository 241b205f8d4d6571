import { createSelector } from '@reduxjs/toolkit';
import { isActive } from '@porchlight/core/permissions';
import { allHouseholds, allMembers, theFamily } from '@porchlight/core/queries/family';
import { feedKey } from './feeds';

/** What every member may read and most screens need, so it stays open for as long as the family does. */
export const DIRECTORY = {
  family: feedKey(theFamily()),
  members: feedKey(allMembers()),
  households: feedKey(allHouseholds()),
};

const NONE = [];
const docsOf = (key) => (state) => state.live[key]?.docs ?? NONE;

export const selectFamily = (state) => docsOf(DIRECTORY.family)(state)[0];
export const selectHouseholds = docsOf(DIRECTORY.households);

export const selectMembersById = createSelector(docsOf(DIRECTORY.members), (members) =>
  Object.fromEntries(members.map((member) => [member.id, member])),
);

export const selectActiveMembers = createSelector(docsOf(DIRECTORY.members), (members) =>
  members.filter(isActive).sort((a, b) => a.displayName.localeCompare(b.displayName)),
);
