rules_version = '2';

// docs/data-model.md describes these rules. Their limits mirror src/domain.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Session

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token stays valid for an hour, so its claims are compared with the user document.
    function isTokenCurrent(token, user) {
      let validFrom = user.get('sessionsValidFrom', null);
      return user.isActive == true
        && user.companyId == token.companyId
        && user.role == token.role
        && (validFrom == null || validFrom <= token.auth_time * 1000);
    }

    function hasValidSession() {
      return request.auth != null && isTokenCurrent(request.auth.token, getCaller());
    }

    function isOffice() {
      return request.auth.token.role == 'office';
    }

    function isCaller(userId) {
      return userId == request.auth.uid;
    }

    function isInCallerCompany(data) {
      return data.companyId == request.auth.token.companyId;
    }

    // A missing document is readable, so that the app can tell it from a denied session.
    // `resource.data` is then an error, so the expression for `isInAudience` tests `resource` too.
    function canRead(isInAudience) {
      return hasValidSession()
        && (resource == null || (isInCallerCompany(resource.data) && isInAudience));
    }

    function isOwnerOrOffice() {
      return resource == null || isOffice() || isCaller(resource.data.userId);
    }

    // ---- Values

    function isId(value) {
      return value.matches('[\\w-]{1,200}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isNonNegativeInt(value) {
      return value is int && value >= 0;
    }

    function isOptionalNonNegativeInt(value) {
      return value == null || isNonNegativeInt(value);
    }

    // The schemas count code points, but `size` counts an emoji as two UTF-16 code units.
    function isOptionalText(value, maxLength) {
      return value == null
        || (value is string && value.replace('[\\x{10000}-\\x{10FFFF}]', '_').size() <= maxLength);
    }

    function hasText(value) {
      return value != null && value.trim() != '';
    }

    // `directory` is relative to the caller's company. The file name has no `/` and no `..`.
    function isMediaKey(value, directory) {
      return value.size() <= 500 && value.matches(
        'companies/' + request.auth.token.companyId + '/' + directory + '/[\\w-]+(\\.[\\w-]+)*');
    }

    function getOwnPhotoDirectory() {
      return 'users/' + request.auth.uid + '/photos';
    }

    // ---- Dates, as days since 1970-01-01

    function getEpochDay(instant, utcOffsetHours) {
      return (instant + utcOffsetHours * 3600000) / 86400000;
    }

    // `timestamp.date` fails for a date that does not exist, which denies the request.
    function parseEpochDay(date) {
      return timestamp.date(int(date[0:4]), int(date[5:7]), int(date[8:10])).toMillis() / 86400000;
    }

    function isDate(value) {
      return value.matches('\\d{4}-\\d{2}-\\d{2}') && parseEpochDay(value) is int;
    }

    // Daylight saving time starts and ends at 01:00 UTC on the last Sunday of `month` (3 or 10).
    function getDstTransition(year, month) {
      let lastDay = timestamp.date(year, month, 31);
      return lastDay.toMillis() - (lastDay.dayOfWeek() % 7) * 86400000 + 3600000;
    }

    function getBerlinEpochDay(instant) {
      let year = timestamp.value(instant).year();
      let isDst = instant >= getDstTransition(year, 3) && instant < getDstTransition(year, 10);
      return getEpochDay(instant, isDst ? 2 : 1);
    }

    // ---- Records: the documents that an owner writes

    function getDeliveryFields() {
      return ['revision', 'recordedAt', 'attemptedAt', 'receivedAt'];
    }

    function hasValidDelivery(data) {
      return isNonNegativeInt(data.revision)
        && isNonNegativeInt(data.recordedAt)
        && isNonNegativeInt(data.attemptedAt)
        && data.receivedAt == request.time;
    }

    function canCreateRecord(recordId, data, ownerId, fields) {
      return hasValidSession()
        && isCaller(ownerId)
        && isInCallerCompany(data)
        && isId(recordId)
        && data.keys().hasOnly(fields.concat(getDeliveryFields()))
        && hasValidDelivery(data);
    }

    // `data` is the merged document, so it can hold server fields, which must stay as stored.
    function canUpdateRecord(data, stored, fields) {
      return hasValidSession()
        && isCaller(stored.userId)
        && isInCallerCompany(stored)
        && data.userId == stored.userId
        && data.companyId == stored.companyId
        && data.diff(stored).affectedKeys().hasOnly(fields.concat(getDeliveryFields()))
        && hasValidDelivery(data)
        && data.revision > stored.get('revision', -1);
    }

    // A missing field equals `null`.
    function isUnchanged(field) {
      return request.resource.data.get(field, null) == resource.data.get(field, null);
    }

    // ---- Written by the server only. `credentials` has no rule, so nobody reads it.

    match /companies/{companyId} {
      allow read: if canRead(true);
    }

    match /sites/{siteId} {
      allow read: if canRead(true);
    }

    match /products/{productId} {
      allow read: if canRead(true);
    }

    match /shifts/{shiftId} {
      allow read: if canRead(isOwnerOrOffice());
    }

    match /coverRequests/{requestId} {
      allow read: if canRead(resource == null || isOffice() || request.auth.uid in resource.data.sentTo);
    }

    // The office role has no access to another user's payslip or contract.
    match /documents/{documentId} {
      allow read: if canRead(resource == null || resource.data.userId == null || isCaller(resource.data.userId));
    }

    match /auditEvents/{eventId} {
      allow read: if isOffice() && canRead(true);
    }

    // ---- Users

    match /users/{userId} {
      function hasValidPreferences(data) {
        return data.get('language', 'de') in
            ['de', 'en', 'tr', 'sq', 'el', 'ro', 'pl', 'hr', 'ru', 'uk', 'bg', 'it', 'es', 'pt']
          && isOptionalText(data.get('pushToken', null), 4096)
          && data.get('faceUnlock', false) is bool;
      }

      allow get: if (isOffice() || isCaller(userId)) && canRead(true);
      allow list: if isOffice() && canRead(true);
      allow update: if hasValidSession()
        && isCaller(userId)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['language', 'pushToken', 'faceUnlock'])
        && hasValidPreferences(request.resource.data);
    }

    // ---- Time entries

    match /timeEntries/{entryId} {
      function getEntryFields() {
        return ['companyId', 'userId', 'shiftId', 'siteId', 'date', 'clockIn', 'clockOut', 'breaks',
          'breakMinutes', 'inLat', 'inLng', 'inAccuracyMeters', 'outLat', 'outLng',
          'outAccuracyMeters', 'source', 'status', 'reason', 'replacesEntryId'];
      }

      function isPosition(lat, lng, accuracyMeters) {
        return (lat == null || (lat >= -90 && lat <= 90))
          && (lng == null || (lng >= -180 && lng <= 180))
          && (accuracyMeters == null || accuracyMeters >= 0);
      }

      // The elements of `breaks` are left to the server check: they exceed the expression limit.
      function hasValidEntryFields(data) {
        let breaks = data.get('breaks', []);
        return isOptionalId(data.get('shiftId', null))
          && isOptionalId(data.get('siteId', null))
          && isDate(data.date)
          && isNonNegativeInt(data.clockIn)
          && isOptionalNonNegativeInt(data.get('clockOut', null))
          && breaks is list && breaks.size() <= 100
          && isPosition(data.get('inLat', null), data.get('inLng', null), data.get('inAccuracyMeters', null))
          && isPosition(data.get('outLat', null), data.get('outLng', null), data.get('outAccuracyMeters', null));
      }

      // No clock value refuses a live entry: the server check flags implausible times instead.
      // `date` may follow either Berlin offset, since a reset clock lies outside the app's zone data.
      function isValidLiveEntry(data) {
        let hasEnd = data.get('clockOut', null) != null;
        return data.source == 'live'
          && data.status in ['replaced', hasEnd ? 'done' : 'running']
          && parseEpochDay(data.date) in [getEpochDay(data.clockIn, 1), getEpochDay(data.clockIn, 2)]
          && data.get('breakMinutes', null) == null
          && data.get('reason', null) == null
          && data.get('replacesEntryId', null) == null;
      }

      function hasValidManualTimes(data) {
        let grossMinutes = data.clockOut / 60000 - data.clockIn / 60000;
        let breakMinutes = data.get('breakMinutes', null);
        return grossMinutes > 0 && grossMinutes <= 14 * 60
          && (breakMinutes == null || (isNonNegativeInt(breakMinutes) && breakMinutes < grossMinutes))
          && data.get('breaks', []) == []
          && data.clockOut <= data.recordedAt
          && parseEpochDay(data.date) == getBerlinEpochDay(data.clockIn);
      }

      function isWithinAgeLimit(data) {
        return getBerlinEpochDay(data.recordedAt) - parseEpochDay(data.date) <= 30;
      }

      // `getAfter` also finds an entry that the same batch creates.
      function isValidCorrection(data) {
        let original = getAfter(/databases/$(database)/documents/timeEntries/$(data.replacesEntryId)).data;
        let isForgottenEnd = original.source == 'live' && original.status in ['running', 'replaced'];
        return data.replacesEntryId != entryId
          && isCaller(original.userId)
          && isInCallerCompany(original)
          && (isForgottenEnd || isWithinAgeLimit(data));
      }

      function isValidManualEntry(data) {
        return data.source == 'manual'
          && data.status == 'pending_approval'
          && isOptionalText(data.reason, 1000) && hasText(data.reason)
          && hasValidManualTimes(data)
          && (data.get('replacesEntryId', null) == null
            ? isWithinAgeLimit(data)
            : isId(data.replacesEntryId) && isValidCorrection(data));
      }

      function isPositionKept(latField, lngField, accuracyField) {
        return resource.data.get(latField, null) == null
          || (isUnchanged(latField) && isUnchanged(lngField) && isUnchanged(accuracyField));
      }

      function isRunningEntryChange(data, stored) {
        return stored.status == 'running'
          && data.get('breaks', []).size() >= stored.get('breaks', []).size();
      }

      function isPositionFillIn(data, stored) {
        return stored.status == 'done'
          && isUnchanged('status')
          && isUnchanged('clockOut')
          && data.get('breaks', []) == stored.get('breaks', [])
          && isPositionKept('inLat', 'inLng', 'inAccuracyMeters')
          && isPositionKept('outLat', 'outLng', 'outAccuracyMeters');
      }

      function canCreateEntry(data) {
        return canCreateRecord(entryId, data, data.userId, getEntryFields())
          && hasValidEntryFields(data)
          && (isValidLiveEntry(data) || isValidManualEntry(data));
      }

      function canUpdateEntry(data, stored) {
        return canUpdateRecord(data, stored, getEntryFields())
          && hasValidEntryFields(data)
          && isValidLiveEntry(data)
          && isUnchanged('clockIn') && isUnchanged('date') && isUnchanged('source')
          && isUnchanged('shiftId') && isUnchanged('siteId')
          && (isRunningEntryChange(data, stored) || isPositionFillIn(data, stored));
      }

      allow read: if canRead(isOwnerOrOffice());
      allow create: if canCreateEntry(request.resource.data);
      allow update: if canUpdateEntry(request.resource.data, resource.data);
    }

    // ---- Task checks

    match /taskChecks/{checkId} {
      function getCheckFields() {
        return ['companyId', 'userId', 'shiftId', 'taskId', 'date', 'doneAt'];
      }

      function isValidCheck(data) {
        return isId(data.shiftId)
          && isId(data.taskId)
          && checkId == data.userId + '_' + data.shiftId + '_' + data.taskId
          && isDate(data.date)
          && isOptionalNonNegativeInt(data.get('doneAt', null));
      }

      allow read: if canRead(isOwnerOrOffice());
      allow create: if canCreateRecord(checkId, request.resource.data, request.resource.data.userId, getCheckFields())
        && isValidCheck(request.resource.data);
      allow update: if canUpdateRecord(request.resource.data, resource.data, getCheckFields())
        && isValidCheck(request.resource.data);
    }

    // ---- Absences

    match /absences/{absenceId} {
      function getAbsenceFields() {
        return ['companyId', 'userId', 'type', 'from', 'to', 'note', 'attachmentPath', 'status'];
      }

      function hasValidRange(data) {
        let firstDay = parseEpochDay(data.from);
        let dayCount = parseEpochDay(data.to) - firstDay + 1;
        let maxBackdatingDays = data.type == 'sick' ? 3 : 0;
        return dayCount >= 1 && dayCount <= 366
          && getBerlinEpochDay(data.recordedAt) - firstDay <= maxBackdatingDays;
      }

      function canCreateAbsence(data) {
        let attachmentPath = data.get('attachmentPath', null);
        return canCreateRecord(absenceId, data, data.userId, getAbsenceFields())
          && data.type in ['vacation', 'sick']
          && data.status in ['requested', 'withdrawn']
          && isDate(data.from) && isDate(data.to) && hasValidRange(data)
          && isOptionalText(data.get('note', null), 1000)
          && (attachmentPath == null || isMediaKey(attachmentPath, getOwnPhotoDirectory()));
      }

      function canWithdrawAbsence(data, stored) {
        return canUpdateRecord(data, stored, ['status', 'note', 'attachmentPath'])
          && stored.status == 'requested'
          && data.status == 'withdrawn'
          && isUnchanged('note') && isUnchanged('attachmentPath');
      }

      allow read: if canRead(isOwnerOrOffice());
      allow create: if canCreateAbsence(request.resource.data);
      allow update: if canWithdrawAbsence(request.resource.data, resource.data);
    }

    // ---- Orders

    match /orders/{orderId} {
      function isOrderLine(line) {
        return line.keys().hasOnly(['productId', 'qty', 'productName'])
          && line.productId.matches('[\\w-]{1,200}')
          && line.qty is int && line.qty >= 1 && line.qty <= 99
          && (line.get('productName', null) == null || line.productName.matches('(?s).{1,200}'));
      }

      // Rules have no loops. The 12 is MAX_ORDER_LINE_COUNT; 14 lines exceed the limit of 1,000 expressions.
      function areOrderLines(lines) {
        let count = lines.size();
        return lines is list && count >= 1 && count <= 12
          && isOrderLine(lines[0])
          && (count <= 1 || isOrderLine(lines[1]))
          && (count <= 2 || isOrderLine(lines[2]))
          && (count <= 3 || isOrderLine(lines[3]))
          && (count <= 4 || isOrderLine(lines[4]))
          && (count <= 5 || isOrderLine(lines[5]))
          && (count <= 6 || isOrderLine(lines[6]))
          && (count <= 7 || isOrderLine(lines[7]))
          && (count <= 8 || isOrderLine(lines[8]))
          && (count <= 9 || isOrderLine(lines[9]))
          && (count <= 10 || isOrderLine(lines[10]))
          && (count <= 11 || isOrderLine(lines[11]));
      }

      function canCreateOrder(data) {
        return canCreateRecord(orderId, data, data.userId,
            ['companyId', 'userId', 'siteId', 'lines', 'status', 'createdAt'])
          && data.status == 'sent'
          && isOptionalId(data.get('siteId', null))
          && isNonNegativeInt(data.createdAt)
          && areOrderLines(data.lines);
      }

      allow read: if canRead(isOwnerOrOffice());
      allow create: if canCreateOrder(request.resource.data);
    }

    // ---- Reports

    match /reports/{reportId} {
      // Rules have no loops. The 10 is MAX_REPORT_PHOTO_COUNT.
      function areMediaKeys(keys, directory) {
        let count = keys.size();
        return keys is list && count <= 10
          && (count <= 0 || isMediaKey(keys[0], directory))
          && (count <= 1 || isMediaKey(keys[1], directory))
          && (count <= 2 || isMediaKey(keys[2], directory))
          && (count <= 3 || isMediaKey(keys[3], directory))
          && (count <= 4 || isMediaKey(keys[4], directory))
          && (count <= 5 || isMediaKey(keys[5], directory))
          && (count <= 6 || isMediaKey(keys[6], directory))
          && (count <= 7 || isMediaKey(keys[7], directory))
          && (count <= 8 || isMediaKey(keys[8], directory))
          && (count <= 9 || isMediaKey(keys[9], directory));
      }

      function canCreateReport(data) {
        let text = data.get('text', null);
        return canCreateRecord(reportId, data, data.userId,
            ['companyId', 'userId', 'siteId', 'shiftId', 'kind', 'text', 'photoPaths', 'takenAt', 'status'])
          && data.status == 'open'
          && data.kind in ['missing', 'defect', 'damage', 'before', 'after']
          && isId(data.siteId)
          && isOptionalId(data.get('shiftId', null))
          && isNonNegativeInt(data.takenAt)
          && isOptionalText(text, 1000)
          && areMediaKeys(data.photoPaths, getOwnPhotoDirectory())
          && (data.photoPaths.size() > 0 || (data.kind in ['missing', 'defect'] && hasText(text)));
      }

      allow read: if canRead(isOwnerOrOffice());
      allow create: if canCreateReport(request.resource.data);
    }

    // ---- Read receipts

    match /readReceipts/{receiptId} {
      function getReceiptFields() {
        return ['companyId', 'userId', 'targetId', 'targetType', 'readAt', 'readMessageCount'];
      }

      function isValidReceipt(data) {
        return isId(data.targetId)
          && receiptId == data.userId + '_' + data.targetId
          && data.targetType in ['document', 'briefing', 'thread']
          && isNonNegativeInt(data.readAt)
          && isOptionalNonNegativeInt(data.get('readMessageCount', null));
      }

      allow read: if canRead(resource == null
        || isCaller(resource.data.userId)
        || (isOffice() && resource.data.targetType == 'briefing'));
      allow create: if canCreateRecord(receiptId, request.resource.data, request.resource.data.userId, getReceiptFields())
        && isValidReceipt(request.resource.data);
      allow update: if canUpdateRecord(request.resource.data, resource.data, getReceiptFields())
        && isValidReceipt(request.resource.data);
    }

    // ---- Chat

    match /chatThreads/{threadId} {
      function isParticipant(thread) {
        return request.auth.uid in thread.memberIds || (isOffice() && thread.kind == 'office');
      }

      allow read: if canRead(resource == null || isParticipant(resource.data));

      match /messages/{messageId} {
        function canAccessThread() {
          let thread = get(/databases/$(database)/documents/chatThreads/$(threadId)).data;
          return isInCallerCompany(thread) && isParticipant(thread);
        }

        function canCreateMessage(data) {
          let text = data.get('text', null);
          let photoPath = data.get('photoPath', null);
          return canCreateRecord(messageId, data, data.senderId,
              ['companyId', 'threadId', 'senderId', 'senderName', 'text', 'photoPath', 'sentAt'])
            && canAccessThread()
            && data.threadId == threadId
            && data.senderName == getCaller().displayName
            && isNonNegativeInt(data.sentAt)
            && isOptionalText(text, 4000)
            && (photoPath == null
              ? hasText(text)
              : isMediaKey(photoPath, 'threads/' + threadId + '/' + request.auth.uid));
        }

        allow read: if canRead(true) && canAccessThread();
        allow create: if canCreateMessage(request.resource.data);
      }
    }
  }
}
