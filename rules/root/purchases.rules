match /purchases/{purchaseId} {
  allow read, write: if false;
}
