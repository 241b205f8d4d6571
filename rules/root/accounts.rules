match /accounts/{accountId} {
  allow get: if request.auth != null && accountId == uid();
}

match /codes/{codeId} {
  allow read, write: if false;
}

match /rates/{rateId} {
  allow read, write: if false;
}
