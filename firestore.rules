rules_version = '2';

// A client writes only its own documents, and only whole ones. Roles, tombstones, invitation
// tokens, push messages and media are written by Cloud Functions, which bypass these rules.
// The validators mirror src/domain/cloud/documentSchemas.ts. Reading a missing field is an error
// that denies the write, so a validator that reads every field also requires every field.
service cloud.firestore {
  match /databases/{database}/documents {

    // Fields

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isNullableId(value) {
      return value == null || isId(value);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isName(value, maxLength) {
      return value.trim() == value && value != '' && value.size() <= maxLength;
    }

    function isDate(value) {
      return value.matches('(18[5-9]\\d|(19|20|21)\\d\\d)-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])');
    }

    function isDateTime(value) {
      return value.matches('\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d(\\.\\d{1,9})?(Z|[+-]\\d\\d:\\d\\d)');
    }

    function isIntegerBetween(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // Milliseconds since the Unix epoch, up to the end of the year 9999.
    function isTimestamp(value) {
      return value is int && value >= 0 && value < 253402300800000;
    }

    function isScore(value) {
      return value == null || (value is int && value >= 0 && value <= 999);
    }

    function isCoordinate(value, limit) {
      return value == null || (value >= -limit && value <= limit);
    }

    // Groups of fields

    function isVersioned(data) {
      return data.formatVersion == 1 && data.syncedAt == request.time;
    }

    function isRecord(data, id) {
      return isVersioned(data) && data.id == id && isId(id) && isDateTime(data.updatedAt);
    }

    function hasOnlyRecordKeys(data, keys) {
      return data.keys().hasOnly(
        keys.concat(['id', 'fieldUpdatedAt', 'updatedAt', 'formatVersion', 'syncedAt']));
    }

    function hasOneGroup(times, group) {
      return times.size() == 1 && isTimestamp(times[group]);
    }

    function hasDeletion(data) {
      return (data.deletedAt == null || isDateTime(data.deletedAt))
        && isNullableId(data.deletedOnDeviceId);
    }

    function hasTeamMetadata(data) {
      return data.level.matches('local|school|college|pro|other');
    }

    function hasLeagueMetadata(data) {
      return isIntegerBetween(data.seasonStartMonth, 1, 12);
    }

    function hasVenueMetadata(data) {
      return (data.city == null || isName(data.city, 80))
        && (data.country == null || data.country.matches('[A-Z]{2}'))
        && isCoordinate(data.latitude, 90)
        && isCoordinate(data.longitude, 180);
    }

    // The key count leaves no room for a preference.
    function isEmbeddedCopy(copy, keyCount) {
      let times = copy.fieldUpdatedAt;
      return copy.size() == keyCount
        && isName(copy.name, 80)
        && times.size() == 2 && isTimestamp(times.name) && isTimestamp(times.metadata);
    }

    function isEmbeddedTeam(id, copy) {
      return isId(id) && isEmbeddedCopy(copy, 3) && hasTeamMetadata(copy);
    }

    function isEmbeddedLeague(id, copy) {
      return id == null
        ? copy == null
        : isId(id) && isEmbeddedCopy(copy, 3) && hasLeagueMetadata(copy);
    }

    function isEmbeddedVenue(id, copy) {
      return id == null
        ? copy == null
        : isId(id) && isEmbeddedCopy(copy, 6) && hasVenueMetadata(copy);
    }

    // Documents

    function isCollection(data, id) {
      return isRecord(data, id)
        && hasOnlyRecordKeys(data, ['name', 'ownerUserId', 'participantUserIds', 'isShared',
          'isDefault', 'createdAt', 'deletedAt'])
        && hasOneGroup(data.fieldUpdatedAt, 'name')
        && isName(data.name, 60)
        && data.isDefault is bool
        && isDateTime(data.createdAt);
    }

    // A write may evaluate 1,000 expressions and a game needs most of them, so its keys are
    // counted instead of listed.
    function isGame(data, id, collectionId) {
      let times = data.fieldUpdatedAt;
      return isRecord(data, id)
        && data.size() == 26
        && times.size() == 4
        && isTimestamp(times.teamsAndScores) && isTimestamp(times.metadata)
        && isTimestamp(times.notes) && isTimestamp(times.deletion)
        && data.collectionId == collectionId
        && isDate(data.date)
        && data.homeTeamId != data.awayTeamId
        && isEmbeddedTeam(data.homeTeamId, data.homeTeam)
        && isEmbeddedTeam(data.awayTeamId, data.awayTeam)
        && isEmbeddedLeague(data.leagueId, data.league)
        && isEmbeddedVenue(data.venueId, data.venue)
        && isScore(data.homeScore) && isScore(data.awayScore)
        && isScore(data.homeShootoutScore) && isScore(data.awayShootoutScore)
        && isText(data.seatLabel, 80)
        && isText(data.notes, 5000)
        && (data.externalFixtureId == null || isText(data.externalFixtureId, 128))
        && isDateTime(data.createdAt)
        && hasDeletion(data);
    }

    function isPhoto(data, id) {
      let times = data.fieldUpdatedAt;
      return isRecord(data, id)
        && !id.matches('.*-thumbnail')
        && hasOnlyRecordKeys(data, ['gameId', 'width', 'height', 'isFavorite', 'isTicket', 'takenAt',
          'uploadBatchId', 'createdBy', 'createdAt', 'deletedAt', 'deletedOnDeviceId'])
        && times.size() == 2 && isTimestamp(times.flags) && isTimestamp(times.deletion)
        && isId(data.gameId)
        && data.width is int && data.width >= 1
        && data.height is int && data.height >= 1
        && data.isFavorite is bool
        && data.isTicket is bool
        && (data.takenAt == null || isDateTime(data.takenAt))
        && isNullableId(data.uploadBatchId)
        && isDateTime(data.createdAt)
        && hasDeletion(data);
    }

    function isCatalogRecord(data, id, keys) {
      let times = data.fieldUpdatedAt;
      return isRecord(data, id)
        && hasOnlyRecordKeys(data, keys.concat(['name', 'isFavorite', 'isHidden']))
        && times.size() == 3
        && isTimestamp(times.name) && isTimestamp(times.metadata) && isTimestamp(times.preferences)
        && isName(data.name, 80)
        && data.isFavorite is bool
        && data.isHidden is bool;
    }

    function isTeam(data, id) {
      return isCatalogRecord(data, id, ['level', 'sortOrder'])
        && hasTeamMetadata(data)
        && data.sortOrder is int;
    }

    function isLeague(data, id) {
      return isCatalogRecord(data, id, ['seasonStartMonth', 'sortOrder'])
        && hasLeagueMetadata(data)
        && data.sortOrder is int;
    }

    function isVenue(data, id) {
      return isCatalogRecord(data, id, ['city', 'country', 'latitude', 'longitude'])
        && hasVenueMetadata(data);
    }

    function isAttendance(data, id) {
      return isRecord(data, id)
        && hasOnlyRecordKeys(data, ['gameId', 'isAttended'])
        && hasOneGroup(data.fieldUpdatedAt, 'attendance')
        && data.gameId == id
        && data.isAttended is bool;
    }

    function isDevice(data, id) {
      return isVersioned(data)
        && isId(id)
        && data.keys().hasOnly(['pushToken', 'notifyOnSharedPhotos', 'formatVersion', 'syncedAt'])
        && (data.pushToken == null || isText(data.pushToken, 1024))
        && data.notifyOnSharedPhotos is bool;
    }

    // Access

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isMember(collection) {
      return request.auth != null
        && (request.auth.uid == collection.ownerUserId
          || request.auth.uid in collection.participantUserIds);
    }

    match /collections/{collectionId} {
      function getCollection() {
        return get(/databases/$(database)/documents/collections/$(collectionId)).data;
      }

      function isEditor() {
        let participant = get(
          /databases/$(database)/documents/collections/$(collectionId)/participants/$(request.auth.uid)
        ).data;
        return participant.status == 'active' && participant.role == 'editor';
      }

      // A deleted collection still takes deleted records, which its owner's devices may have queued.
      function canWriteRecord(data) {
        let collection = getCollection();
        return isUser(data.createdBy)
          && (resource == null || resource.data.createdBy == data.createdBy)
          && (collection.ownerUserId == data.createdBy || isEditor())
          && (collection.deletedAt == null || data.deletedAt != null);
      }

      // An upload reads a collection before it creates it.
      allow get: if request.auth != null && resource == null;
      allow read: if isMember(resource.data);
      allow create: if isUser(request.resource.data.ownerUserId)
        && request.resource.data.participantUserIds == []
        && request.resource.data.isShared == false
        && request.resource.data.deletedAt == null
        && isCollection(request.resource.data, collectionId);
      allow update: if isUser(resource.data.ownerUserId)
        && resource.data.deletedAt == null
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['name', 'fieldUpdatedAt', 'updatedAt', 'syncedAt'])
        && isCollection(request.resource.data, collectionId);

      match /participants/{id} {
        allow read: if isMember(getCollection());
      }

      match /games/{id} {
        allow read: if isMember(getCollection());
        allow create, update: if canWriteRecord(request.resource.data)
          && isGame(request.resource.data, id, collectionId);
      }

      match /photos/{id} {
        allow read: if isMember(getCollection());
        allow create, update: if canWriteRecord(request.resource.data)
          && (resource == null || resource.data.gameId == request.resource.data.gameId)
          && isPhoto(request.resource.data, id);
      }
    }

    match /users/{userId} {
      match /teams/{id} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && isTeam(request.resource.data, id);
      }

      match /leagues/{id} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && isLeague(request.resource.data, id);
      }

      match /venues/{id} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && isVenue(request.resource.data, id);
      }

      match /attendance/{id} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && isAttendance(request.resource.data, id);
      }

      match /devices/{id} {
        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isDevice(request.resource.data, id);
      }

      match /pushMessages/{id} {
        allow read: if isUser(userId);
      }
    }
  }
}
