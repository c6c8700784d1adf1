rules_version = '2';

// Clients reach the bucket only through the `media` function, which checks each key against the caller.
service firebase.storage {
  match /b/{bucket}/o {
    match /{key=**} {
      allow read, write: if false;
    }
  }
}
