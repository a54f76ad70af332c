rules_version = '2';

// docs/data.md describes each document. The limits are those of domain/limits.js.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function getAccountPath() {
      return /databases/$(database)/documents/accounts/$(request.auth.uid);
    }

    // An ID token outlives its deleted user by up to an hour, so a token alone grants nothing.
    function hasAccount() {
      return request.auth != null && exists(getAccountPath());
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && hasAccount();
    }

    function isUserWithRole(userId, role) {
      return request.auth.uid == userId && get(getAccountPath()).data.role == role;
    }

    function getLink(linkId) {
      return get(/databases/$(database)/documents/links/$(linkId)).data;
    }

    function isActive(linkId) {
      return getLink(linkId).status == 'active';
    }

    function isTrainerOf(linkId) {
      return hasAccount() && getLink(linkId).trainerId == request.auth.uid;
    }

    function isClientOf(linkId) {
      return hasAccount() && getLink(linkId).clientId == request.auth.uid;
    }

    function isPartyTo(linkId) {
      return isTrainerOf(linkId) || isClientOf(linkId);
    }

    function isCoachOf(clientId, linkId) {
      return isTrainerOf(linkId) && isActive(linkId) && getLink(linkId).clientId == clientId;
    }

    // Values

    // Reading a missing field is an error, so the checks on each field make it required.
    function hasOnlyFields(data, fields) {
      return data.formatVersion == 1 && data.keys().hasOnly(fields.concat(['formatVersion']));
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, 0, maxLength);
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isOptionalInteger(value, min, max) {
      return value == null || (value is int && value >= min && value <= max);
    }

    function isOptionalNumber(value, min, max) {
      return value == null || (value >= min && value <= max);
    }

    // Milliseconds since the epoch, before the year 2200.
    function isTime(value) {
      return value >= 0 && value < 7258118400000;
    }

    // Formatting a date that does not exist, such as 2026-02-30, throws in the reader's app.
    function isDate(value) {
      return value.matches('[12][0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])')
        || value.matches('[12][0-9]{3}-((0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)')
        || value.matches('20([02468][048]|[13579][26])-02-29');
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isMap(value, maxSize) {
      return value is map && value.size() <= maxSize;
    }

    function isTextAt(items, index, maxLength) {
      return items.size() <= index || (items[index] is string && items[index].size() <= maxLength);
    }

    // Rules cannot loop, so each of the ten possible items is checked by its index.
    function isTextList(items, maxLength) {
      return isList(items, 10)
        && isTextAt(items, 0, maxLength) && isTextAt(items, 1, maxLength)
        && isTextAt(items, 2, maxLength) && isTextAt(items, 3, maxLength)
        && isTextAt(items, 4, maxLength) && isTextAt(items, 5, maxLength)
        && isTextAt(items, 6, maxLength) && isTextAt(items, 7, maxLength)
        && isTextAt(items, 8, maxLength) && isTextAt(items, 9, maxLength);
    }

    // Documents that only the server writes

    // The owner may read a missing account, which tells a second device of the deletion.
    match /accounts/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
      // So may that device's next user, whose app then erases what the deleted user left on it.
      allow get: if resource == null && hasAccount();
    }

    match /invites/{code} {
      allow read: if isUser(resource.data.trainerId);
    }

    // A link and what its two parties share

    match /links/{linkId} {
      function canReadCoaching() {
        return isTrainerOf(linkId) || (isClientOf(linkId) && isActive(linkId));
      }

      function canWriteCoaching() {
        return isTrainerOf(linkId) && isActive(linkId);
      }

      allow read: if isUser(resource.data.trainerId);
      allow read: if isUser(resource.data.clientId);

      match /assignments/{assignmentId} {
        allow read: if canReadCoaching();
      }

      match /habits/{habitId} {
        function isHabit(data) {
          return hasOnlyFields(data, ['name', 'frequency', 'active', 'createdAt'])
            && isText(data.name, 1, 80)
            && data.frequency in ['daily', 'weekly']
            && data.active is bool
            && isTime(data.createdAt);
        }

        allow read: if canReadCoaching();
        allow create, update: if canWriteCoaching() && isHabit(request.resource.data);
        allow delete: if canWriteCoaching();
      }

      match /templates/{templateId} {
        function isTemplate(data) {
          return templateId == 'weekly'
            && hasOnlyFields(data, ['questions', 'dueWeekday'])
            && isTextList(data.questions, 200)
            && isInteger(data.dueWeekday, 1, 7);
        }

        allow read: if canReadCoaching();
        allow create, update: if canWriteCoaching() && isTemplate(request.resource.data);
        allow delete: if canWriteCoaching();
      }

      match /messages/{messageId} {
        function isMessage(data) {
          return hasOnlyFields(data, ['threadId', 'senderId', 'body', 'sentAt'])
            && data.threadId == linkId
            && data.senderId == request.auth.uid
            && isText(data.body, 1, 4000)
            && data.sentAt == request.time;
        }

        allow read: if isPartyTo(linkId);
        allow create: if isPartyTo(linkId) && isActive(linkId) && isMessage(request.resource.data);
      }

      match /reads/{readerId} {
        function isReadCursor(data) {
          return hasOnlyFields(data, ['readAt', 'messageCursor', 'checkInCursor'])
            && isTime(data.readAt)
            && (data.get('messageCursor', null) == null || isTime(data.messageCursor))
            && (data.get('checkInCursor', null) == null || isTime(data.checkInCursor));
        }

        allow read: if isPartyTo(linkId);
        allow create, update: if isUser(readerId) && isPartyTo(linkId)
          && isReadCursor(request.resource.data);
      }
    }

    // A user's own documents

    match /users/{userId} {
      function isProfile(data) {
        return hasOnlyFields(data, ['displayName', 'unit', 'timeZone', 'notifications'])
          && isText(data.displayName, 1, 60)
          && data.unit in ['kg', 'lb', null]
          && isText(data.timeZone, 1, 64)
          && data.notifications.keys().hasOnly(['program', 'message', 'checkIn'])
          && data.notifications.values().hasOnly([true, false]);
      }

      function canReadLog() {
        return isUser(userId) || isCoachOf(userId, resource.data.linkId);
      }

      // The link's status is not checked: a log made offline is saved even after the link ends.
      function canWriteLog() {
        return isUserWithRole(userId, 'client')
          && request.resource.data.linkId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
          && (resource == null || request.resource.data.linkId == resource.data.linkId);
      }

      function canWritePhoto(photoId) {
        return canWriteLog()
          && !exists(/databases/$(database)/documents/users/$(userId)/deletedPhotos/$(photoId));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && isProfile(request.resource.data);

      match /programs/{programId} {
        // sendProgram validates the weeks before anybody else can read them.
        function isProgram(data) {
          return hasOnlyFields(data, ['title', 'notes', 'sourceText', 'sourceKind', 'flaggedLines',
              'weeks', 'createdAt', 'updatedAt'])
            && isText(data.title, 1, 120)
            && isOptionalText(data.notes, 20000)
            && isText(data.sourceText, 0, 100000)
            && data.sourceKind in ['text', 'photo', 'file', 'share']
            && isList(data.flaggedLines, 3000)
            && isList(data.weeks, 52)
            && isTime(data.createdAt)
            && isTime(data.updatedAt);
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUserWithRole(userId, 'trainer')
          && isProgram(request.resource.data);
      }

      match /notes/{linkId} {
        function isNote(data) {
          return hasOnlyFields(data, ['text', 'updatedAt'])
            && isText(data.text, 0, 20000)
            && isTime(data.updatedAt);
        }

        allow read, delete: if isUser(userId);
        // clientId is null once the client has deleted their account.
        allow create, update: if isUser(userId) && isTrainerOf(linkId)
          && getLink(linkId).clientId != null
          && isNote(request.resource.data);
      }

      match /sessions/{sessionId} {
        function isSession(data) {
          return hasOnlyFields(data, ['linkId', 'assignmentId', 'dayId', 'dayName', 'notes',
              'workoutKey', 'scheduledDate', 'date', 'isDeload', 'deloadFactor', 'startedAt',
              'completedAt', 'comment', 'updatedAt', 'exerciseKeys', 'exercises', 'sets',
              'changedSetKeys'])
            && sessionId == data.linkId + '_' + data.workoutKey
            && isId(data.assignmentId)
            && isId(data.dayId)
            && isText(data.dayName, 1, 40)
            && isOptionalText(data.notes, 20000)
            && isDate(data.scheduledDate)
            && isDate(data.date)
            && data.isDeload is bool
            && isOptionalNumber(data.deloadFactor, 0.1, 0.95)
            && isTime(data.startedAt)
            && (data.completedAt == null || isTime(data.completedAt))
            && isOptionalText(data.comment, 1000)
            && isTime(data.updatedAt)
            && isList(data.exerciseKeys, 100)
            && isMap(data.exercises, 100);
        }

        function isSet(key, setLog, storedSets) {
          return setLog.size() == 9
            && key == setLog.slotId + '_' + string(setLog.setIndex)
            && isInteger(setLog.setIndex, 0, 19)
            && isOptionalInteger(setLog.reps, 1, 100)
            && isOptionalNumber(setLog.loadKg, 0, 500)
            && isOptionalInteger(setLog.seconds, 1, 3600)
            && isOptionalNumber(setLog.distanceM, 1, 300000)
            && setLog.isRemoved is bool
            && setLog.loggedAt is number
            && setLog.updatedAt >= storedSets.get([key, 'updatedAt'], 0);
        }

        // Rules cannot loop, so a write names the sets that it changes in `keys`. A fourth
        // would take the request to Firestore's limit of 1,000 evaluated expressions.
        function areSetChanges(keys, sets, storedSets) {
          let count = keys.size();
          return count <= 3
            && sets.diff(storedSets).affectedKeys().hasOnly(keys)
            && (count < 1 || isSet(keys[0], sets[keys[0]], storedSets))
            && (count < 2 || isSet(keys[1], sets[keys[1]], storedSets))
            && (count < 3 || isSet(keys[2], sets[keys[2]], storedSets));
        }

        function isSessionWrite(data, stored) {
          return isSession(data)
            && data.updatedAt >= stored.updatedAt
            && areSetChanges(data.changedSetKeys, data.sets, stored.sets);
        }

        allow read: if canReadLog();
        allow create: if canWriteLog()
          && isSessionWrite(request.resource.data, { 'updatedAt': 0, 'sets': {} });
        allow update: if canWriteLog() && isSessionWrite(request.resource.data, resource.data);
        allow delete: if isUser(userId);
      }

      match /habitEntries/{entryId} {
        function isHabitEntry(data) {
          return hasOnlyFields(data, ['linkId', 'habitId', 'habitName', 'date', 'done', 'updatedAt'])
            && entryId == data.habitId + '_' + data.date
            && isText(data.habitName, 1, 80)
            && isDate(data.date)
            && data.done is bool
            && isTime(data.updatedAt);
        }

        allow read: if canReadLog();
        allow create, update: if canWriteLog() && isHabitEntry(request.resource.data);
        allow delete: if isUser(userId);
      }

      match /checkIns/{checkInId} {
        function isCheckIn(data) {
          return hasOnlyFields(data, ['linkId', 'weekStart', 'questions', 'answers', 'weightKg',
              'photoIds', 'submittedAt'])
            && checkInId == data.linkId + '_' + data.weekStart
            && isDate(data.weekStart)
            && isTextList(data.questions, 200)
            && isTextList(data.answers, 2000)
            && data.answers.size() == data.questions.size()
            && isOptionalNumber(data.weightKg, 20, 400)
            && isList(data.photoIds, 3)
            && isTextAt(data.photoIds, 0, 128)
            && isTextAt(data.photoIds, 1, 128)
            && isTextAt(data.photoIds, 2, 128)
            && isTime(data.submittedAt);
        }

        allow read: if canReadLog();
        allow create, update: if canWriteLog() && isCheckIn(request.resource.data);
        allow delete: if isUser(userId);
      }

      // A tombstone keeps an upload that lands late from restoring a deleted photo.
      match /deletedPhotos/{photoId} {
        allow read: if isUser(userId);
        allow create, update: if isUserWithRole(userId, 'client')
          && hasOnlyFields(request.resource.data, ['deletedAt'])
          && isTime(request.resource.data.deletedAt);
      }

      match /photos/{photoId} {
        function isPhoto(data) {
          return hasOnlyFields(data, ['linkId', 'ownerId', 'storagePath', 'takenAt', 'context',
              'thumbnail', 'width', 'height'])
            && data.ownerId == userId
            && isText(data.storagePath, 1, 500)
            && isTime(data.takenAt)
            && data.context in ['checkin', 'import']
            && isText(data.thumbnail, 1, 40000)
            && data.thumbnail.matches('data:image/jpeg;base64,[A-Za-z0-9+/=]+')
            && isInteger(data.width, 1, 1600)
            && isInteger(data.height, 1, 1600);
        }

        allow read: if canReadLog();
        allow create, update: if canWritePhoto(photoId) && isPhoto(request.resource.data);
        allow delete: if isUser(userId);
      }

      match /media/{mediaId} {
        function isMedia(data) {
          return hasOnlyFields(data, ['linkId', 'bytes'])
            && data.bytes is bytes
            && data.bytes.size() <= 950000;
        }

        allow read: if canReadLog();
        allow create, update: if canWritePhoto(mediaId) && isMedia(request.resource.data);
        allow delete: if isUser(userId);
      }

      match /consents/{linkId} {
        function isConsent(data) {
          return hasOnlyFields(data, ['linkId', 'steps', 'weight', 'heartRate', 'sleep', 'updatedAt'])
            && data.linkId == linkId
            && [data.steps, data.weight, data.heartRate, data.sleep].hasOnly([true, false])
            && isTime(data.updatedAt);
        }

        // The coach may get a missing consent, which means that nothing is shared.
        allow get: if isUser(userId) || isCoachOf(userId, linkId);
        allow list: if canReadLog();
        allow create, update: if canWriteLog() && isConsent(request.resource.data);
        allow delete: if isUser(userId);
      }

      match /health/{healthId} {
        function hasConsent(linkId, type) {
          let consentPath = /databases/$(database)/documents/users/$(userId)/consents/$(linkId);
          return get(consentPath).data[type] == true;
        }

        // Comparing any other type with a number is an error.
        function isPositiveAt(items, index) {
          return items.size() <= index || items[index] > 0;
        }

        function areEightPositiveFrom(items, index) {
          return isPositiveAt(items, index) && isPositiveAt(items, index + 1)
            && isPositiveAt(items, index + 2) && isPositiveAt(items, index + 3)
            && isPositiveAt(items, index + 4) && isPositiveAt(items, index + 5)
            && isPositiveAt(items, index + 6) && isPositiveAt(items, index + 7);
        }

        function areDailyValuesPositive(items) {
          return areEightPositiveFrom(items, 0) && areEightPositiveFrom(items, 8)
            && areEightPositiveFrom(items, 16) && areEightPositiveFrom(items, 24);
        }

        function isHealthMonth(data) {
          return hasOnlyFields(data, ['linkId', 'type', 'month', 'unit', 'source', 'values'])
            && healthId == data.linkId + '_' + data.type + '_' + data.month
            && isDate(data.month + '-01')
            && isText(data.unit, 1, 20)
            && data.source in ['appleHealth', 'healthConnect']
            && isMap(data['values'], 31)
            && areDailyValuesPositive(data['values'].values())
            && data['values'].keys().join('').matches('(' + data.month + '-[0-3][0-9])*');
        }

        allow read: if isUser(userId)
          || (isCoachOf(userId, resource.data.linkId)
            && hasConsent(resource.data.linkId, resource.data.type));
        allow create, update: if canWriteLog()
          && isHealthMonth(request.resource.data)
          && hasConsent(request.resource.data.linkId, request.resource.data.type);
        allow delete: if isUser(userId);
      }
    }

    match /{document=**} {
      allow read, write: if false;
    }
  }
}
