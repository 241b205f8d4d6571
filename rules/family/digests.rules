match /digests/{digestId} {
  allow read: if isSelf(resource.data.memberId);
}

match /digestSchedules/{memberId} {
  allow read, write: if false;
}

match /postResponses/{responseId} {
  allow read, write: if false;
}

match /revocations/{revocationId} {
  allow read, write: if false;
}

match /members/{memberId}/settings/digest {
  allow get: if isSelf(memberId);
  allow create, update: if isSelf(memberId) && incoming().keys().hasOnly({{digest.DIGEST_SETTING_NAMES}})
    && incoming().get('digestFrequency', 'daily') in {{digest.DIGEST_FREQUENCIES}}
    && incoming().get('aiDigestConsent', false) is bool && incoming().get('emailEnabled', false) is bool;
}
