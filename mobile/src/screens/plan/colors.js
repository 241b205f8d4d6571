// Values are theme colour names.

export const ENTRY_COLORS = { event: 'violet', task: 'aqua', birthday: 'pink' };
export const RSVP_COLORS = { yes: 'positive', maybe: 'amber', no: 'supporting', unanswered: 'violet' };
