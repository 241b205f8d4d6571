match /members/{memberId}/alerts/{alertId} {
  allow read: if isSelf(memberId);
}

match /alertEvents/{eventId} {
  allow read, write: if false;
}

// Every field is optional, so that each setting can be merged on its own.
function isDeliveryMode(kind) {
  return incoming().get(kind, 'off') in {{alerts.DELIVERY_MODES}};
}

function isMinuteOfDay(value) {
  return value is int && value >= 0 && value < {{alerts.MINUTES_PER_DAY}};
}

match /members/{memberId}/settings/notifications {
  allow get: if isSelf(memberId);
  allow create, update: if isSelf(memberId) && incoming().keys().hasOnly({{alerts.NOTIFICATION_SETTING_NAMES}})
    && isDeliveryMode('chat') && isDeliveryMode('call') && isDeliveryMode('place') && isDeliveryMode('request')
    && isDeliveryMode('plan') && isDeliveryMode('wall') && isDeliveryMode('help')
    && incoming().get('digest', 'off') in {{alerts.DIGEST_ALERT_MODES}}
    && incoming().get('quietHoursEnabled', false) is bool
    && isMinuteOfDay(incoming().get('quietStartMinute', 0)) && isMinuteOfDay(incoming().get('quietEndMinute', 0));
}

match /members/{memberId}/settings/timeZone {
  allow get: if isSelf(memberId);
  allow create, update: if isSelf(memberId) && hasExactly(['timeZone']) && isText(incoming().timeZone, 1, 64);
}
