rules_version = '2';

// Whatever no rule allows is denied. Cloud Functions bypass these rules.
service cloud.firestore {
	match /databases/{database}/documents {
		function getData(collectionName, id) {
			return get(/databases/$(database)/documents/$(collectionName)/$(id)).data;
		}

		function getUser() {
			return getData('users', request.auth.uid);
		}

		// A token outlives a withdrawal or a demotion by up to an hour, so each
		// check also reads the user document.
		function isActiveUser() {
			return request.auth != null && getUser().status == 'active';
		}

		function isUser(userId) {
			return request.auth.uid == userId && isActiveUser();
		}

		function hasRole(role, barId) {
			let token = request.auth.token;
			return token.get('role', null) == role
				&& token.get('barId', null) == barId
				&& isActiveInRole(getUser(), role, barId);
		}

		function isActiveInRole(user, role, barId) {
			return user.status == 'active' && user.role == role && user.barId == barId;
		}

		function isOperator() {
			return hasRole('operator', null);
		}

		function isBarOwner(barId) {
			return hasRole('owner', barId);
		}

		function hasExactFields(fieldNames) {
			let keys = request.resource.data.keys();
			return keys.hasAll(fieldNames) && keys.hasOnly(fieldNames);
		}

		function isNewDocumentOfCaller() {
			return isUser(request.resource.data.userId)
				&& request.resource.data.createdAt == request.time;
		}

		// Counts as the forms do: in code points, without blanks at either end.
		// size() alone counts UTF-16 units, and trim() keeps Hangul fillers.
		function isText(value, minLength, maxLength) {
			let blanks = '\\s\\v\\p{Z}\\x{115F}\\x{1160}\\x{3164}\\x{FFA0}\\x{2800}\\x{200B}\\x{2060}\\x{FEFF}';
			let mask = value.replace('[^' + blanks + ']', 'x').replace('[^x]', ' ');
			return value is string
				&& mask.trim().size() >= minLength
				&& mask.size() <= maxLength;
		}

		// A client transaction reads its new id first, so that a retry adds nothing.
		function isMissingDocument() {
			return resource == null && isActiveUser();
		}

		match /stations/{id} {
			allow read: if isActiveUser();
		}

		match /faqs/{id} {
			allow read: if isActiveUser();
		}

		match /catalog/{id} {
			allow read: if isActiveUser();
		}

		match /seatAvailability/{id} {
			allow read: if isActiveUser();
		}

		match /publicReviews/{id} {
			allow read: if isActiveUser();
		}

		match /bars/{barId} {
			allow read: if isActiveUser() && resource.data.status == 'published';
			allow read: if isBarOwner(barId) || isOperator();
		}

		match /menuItems/{id} {
			allow read: if isActiveUser()
				&& getData('bars', resource.data.barId).status == 'published';
			allow read: if isBarOwner(resource.data.barId) || isOperator();
		}

		match /users/{userId} {
			// The missing document tells a new sign-in to show the age gate.
			allow get: if request.auth.uid == userId
				&& (resource == null || resource.data.status == 'active');
			allow read: if isOperator();
		}

		match /pointEntries/{id} {
			allow read: if isUser(resource.data.userId) || isOperator();
		}

		match /notifications/{id} {
			allow read: if isUser(resource.data.userId) || isOperator();
		}

		match /paymentMethods/{id} {
			allow read: if isUser(resource.data.userId);
		}

		match /seatAlerts/{id} {
			allow read: if isUser(resource.data.userId);
		}

		function isVisitParticipant() {
			return isUser(resource.data.userId) || isBarOwner(resource.data.barId);
		}

		match /reservations/{id} {
			allow read: if isVisitParticipant() || isOperator();
		}

		match /activeReservations/{id} {
			allow read: if isVisitParticipant() || isOperator();
		}

		match /tableSessions/{id} {
			allow read: if isVisitParticipant() || isOperator();
		}

		match /orders/{id} {
			allow read: if isVisitParticipant() || isOperator();
		}

		match /unservedOrders/{id} {
			allow read: if isBarOwner(resource.data.barId);
		}

		match /dailySales/{id} {
			allow read: if isBarOwner(resource.data.barId) || isOperator();
		}

		match /seatBlocks/{id} {
			allow read: if isBarOwner(resource.data.barId);
		}

		match /reviewReports/{id} {
			allow read: if isOperator();
		}

		match /wishlistEntries/{id} {
			function isValidEntry(entry) {
				return hasExactFields(['userId', 'barId', 'createdAt'])
					&& id == entry.userId + '_' + entry.barId
					&& getData('bars', entry.barId).status == 'published';
			}

			// The id names the guest, so another guest must not learn that it is missing.
			allow get, delete: if isMissingDocument()
				&& id[0:request.auth.uid.size() + 1] == request.auth.uid + '_';
			allow read, delete: if isUser(resource.data.userId);
			allow create: if isNewDocumentOfCaller() && isValidEntry(request.resource.data);
		}

		match /serviceCalls/{id} {
			function isValidCall(call) {
				let session = getData('tableSessions', call.sessionId);
				return hasExactFields(['sessionId', 'userId', 'barId', 'seatLabel', 'kind', 'status', 'createdAt'])
					&& id.matches('[A-Za-z0-9_-]{1,128}')
					&& call.kind in ['water', 'wipes', 'cutlery', 'help']
					&& call.status == 'open'
					&& call.userId == session.userId
					&& call.barId == session.barId
					&& call.seatLabel == session.seatLabel
					&& session.closedAt == null;
			}

			allow get: if isMissingDocument();
			allow read: if isVisitParticipant();
			allow create: if isNewDocumentOfCaller() && isValidCall(request.resource.data);
		}

		match /reviews/{reservationId} {
			function isValidReview(review) {
				let reservation = getData('reservations', reservationId);
				return hasExactFields(['userId', 'barId', 'reservationId', 'rating', 'text', 'createdAt'])
					&& review.reservationId == reservationId
					&& review.userId == reservation.userId
					&& review.barId == reservation.barId
					&& reservation.status == 'completed'
					&& review.rating is int && review.rating >= 1 && review.rating <= 5
					&& isText(review.text, 10, 500);
			}

			allow get: if isMissingDocument()
				&& getData('reservations', reservationId).userId == request.auth.uid;
			allow read: if isUser(resource.data.userId) || isOperator();
			allow create: if isNewDocumentOfCaller() && isValidReview(request.resource.data);
		}

		match /inquiries/{id} {
			function isValidInquiry(inquiry) {
				return hasExactFields(['userId', 'subject', 'body', 'answer', 'status', 'createdAt'])
					&& id.matches('[A-Za-z0-9_-]{1,128}')
					&& inquiry.status == 'open'
					&& inquiry.answer == null
					&& isText(inquiry.subject, 1, 100)
					&& isText(inquiry.body, 1, 2000);
			}

			allow get: if isMissingDocument();
			allow read: if isUser(resource.data.userId) || isOperator();
			allow create: if isNewDocumentOfCaller() && isValidInquiry(request.resource.data);
		}
	}
}
