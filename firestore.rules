rules_version = '2';

// Only a document's owner can read or write it, and only with the listed keys, so a role or a paid
// feature can come only from the server. The limits mirror domain/campaign.js and domain/settings.js.
// Reading a missing key denies the request, so every key that is checked is also required.
service cloud.firestore {
  match /databases/{database}/documents {
    // size() counts UTF-16 code units, like String.length.
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    // Epoch milliseconds.
    function isInstant(value) {
      return value is int && value >= 0;
    }

    function isOptionalInstant(value) {
      return value == null || isInstant(value);
    }

    function isAmount(value) {
      return value is int && value >= 0 && value <= 100000000;
    }

    function isOptionalCoordinate(value, limit) {
      return value == null || (value is number && value >= -limit && value <= limit);
    }

    function isOptionalUrl(value) {
      return value == null || (isText(value, 2000) && value.matches('https?://\\S+'));
    }

    function hasValidDescription(data) {
      return isText(data.title, 80) && data.title != ''
        && isText(data.platform, 40)
        && isText(data.notes, 1000)
        && data.campaignType in ['visit', 'delivery']
        && data.category in ['beauty', 'food', 'travel', 'living', 'kids', 'digital', 'other']
        && isOptionalUrl(data.campaignUrl)
        && isOptionalUrl(data.postUrl);
    }

    // `phone` has 9 to 11 digits and `bookingPhone` 8 to 12, with optional hyphens between them.
    function hasValidStore(data) {
      return isText(data.storeName, 60)
        && (data.address == null || isText(data.address, 200))
        && isOptionalCoordinate(data.lat, 90)
        && isOptionalCoordinate(data.lng, 180)
        && data.isLocationApproximate is bool
        && (data.phone == null || data.phone.matches('([0-9]-?){8,10}[0-9]'))
        && (data.bookingPhone == null || data.bookingPhone.matches('([0-9]-?){7,11}[0-9]'))
        && isOptionalUrl(data.bookingUrl);
    }

    function hasValidDates(data) {
      return data.deadline.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && isOptionalInstant(data.visitAt)
        && isOptionalInstant(data.reservedAt)
        && isOptionalInstant(data.visitedAt)
        && isOptionalInstant(data.postedAt)
        && isOptionalInstant(data.paybackAt)
        && isInstant(data.createdAt);
    }

    function isCampaign(data, uid, campaignId) {
      return data.keys().hasOnly([
          'id', 'userId', 'title', 'platform', 'notes', 'campaignType', 'category', 'campaignUrl',
          'postUrl', 'storeName', 'address', 'lat', 'lng', 'isLocationApproximate', 'phone',
          'bookingPhone', 'bookingUrl', 'deadline', 'visitAt', 'reservedAt', 'visitedAt',
          'postedAt', 'paybackAt', 'benefitValue', 'paybackAmount', 'spentAmount', 'createdAt',
          'updatedAt', 'deletedAt', 'syncedAt'
        ])
        && data.id == campaignId
        && data.userId == uid
        && hasValidDescription(data)
        && hasValidStore(data)
        && hasValidDates(data)
        && isAmount(data.benefitValue)
        && isAmount(data.paybackAmount)
        && isAmount(data.spentAmount);
    }

    function isTombstone(data) {
      return data.keys().hasOnly(['deletedAt', 'updatedAt', 'syncedAt'])
        && isInstant(data.deletedAt);
    }

    function isCampaignOrTombstone(data, uid, campaignId) {
      return data.deletedAt == null ? isCampaign(data, uid, campaignId) : isTombstone(data);
    }

    function isSettings(data, uid) {
      return data.keys().hasOnly([
          'userId', 'reminderEnabled', 'reminderTime', 'smsTemplate', 'timezone', 'updatedAt',
          'syncedAt'
        ])
        && data.userId == uid
        && data.reminderEnabled is bool
        && data.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && isText(data.smsTemplate, 300)
        && isText(data.timezone, 64);
    }

    function isNewUser(data, uid) {
      return data.keys().hasOnly(['authSubject', 'createdAt', 'deleteRequestedAt'])
        && data.authSubject == uid
        && isInstant(data.createdAt)
        && data.deleteRequestedAt == null;
    }

    // The latest `updatedAt` wins whatever the order of arrival. Cursors rely on `syncedAt`.
    function isNewerVersion(data) {
      return isInstant(data.updatedAt)
        && (resource == null || data.updatedAt > resource.data.updatedAt)
        && data.syncedAt == request.time;
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives its account by up to an hour, so the deletion marker must block it.
    function isActiveOwner(uid) {
      let userPath = /databases/$(database)/documents/users/$(uid);
      return isOwner(uid)
        && (!exists(userPath) || get(userPath).data.get('deleteRequestedAt', null) == null);
    }

    match /users/{uid} {
      // Readable after a deletion request too: this is how other devices learn of it.
      allow get: if isOwner(uid);
      allow create: if isOwner(uid) && isNewUser(request.resource.data, uid);

      // No delete: without a tombstone, an older offline edit would recreate the campaign.
      match /campaigns/{campaignId} {
        allow read: if isActiveOwner(uid);
        allow create, update: if isActiveOwner(uid)
          && isNewerVersion(request.resource.data)
          && isCampaignOrTombstone(request.resource.data, uid, campaignId);
      }

      match /settings/{settingsId} {
        allow read: if isActiveOwner(uid);
        allow create, update: if isActiveOwner(uid)
          && settingsId == 'default'
          && isNewerVersion(request.resource.data)
          && isSettings(request.resource.data, uid);
      }
    }
  }
}
