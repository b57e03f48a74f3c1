openapi: 3.0.3
info:
  title: Kinbell API
  version: 1.0.0
  description: |
    The id of a circle is the id of its wearer. A user outside a circle gets 404 for its resources,
    and a member without the needed right gets 403. Every response carries `X-Server-Time`.
    Bodies are limited to 64 KB, and watch records to 8 MB.

    The `mod` tag of a request field names its normalization and the `validate` tag its rules.
security: [{ accessToken: [] }]

paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: signIn
      summary: Create a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate the refresh token. The previous one stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: signOut
      summary: End the session and remove its push token.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset link. Known and unknown addresses get the same response.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /terms:
    get:
      operationId: getTerms
      summary: The current terms.
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Terms' } } }
        default: { $ref: '#/components/responses/Failure' }
  /terms/accept:
    post:
      operationId: acceptTerms
      summary: Accept the current terms. Allowed before terms are accepted.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcceptTermsRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
  /faq:
    get:
      operationId: getFaq
      summary: All FAQ entries in display order.
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Faq' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getProfile
      summary: The signed-in user. Allowed before terms are accepted.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProfile
      summary: Change name, phone or notification preferences. Omitted fields keep their value.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateProfileRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      summary: Delete the account. Fails with last_admin while a circle has no other admin. Allowed before terms are accepted.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeleteAccountRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    post:
      operationId: changePassword
      summary: Change the password and end all other sessions.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ChangePasswordRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/device:
    put:
      operationId: registerDevice
      summary: Report the push token and notification permission of this session. Allowed before terms are accepted.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RegisterDeviceRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /me/test-alert:
    post:
      operationId: sendTestAlert
      summary: Push a test alert to the devices of the caller. Fails with no_device when none can receive it.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /pairing/verify:
    post:
      operationId: verifyPairing
      summary: Check a pairing code without consuming it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PairingCredentials' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /circles:
    get:
      operationId: listCircles
      summary: The circles of the caller, those with open alerts first.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CircleList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCircle
      summary: Pair a watch and create its wearer, with the caller as admin.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateCircleRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Circle' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getCircle
      summary: One circle as the caller sees it.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Circle' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCircle
      summary: Change wearer details or watch rights. Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateCircleRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Circle' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCircle
      summary: Delete the circle and all its data. Admin only.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/watch:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    put:
      operationId: replaceWatch
      summary: Pair another watch and keep the history. Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PairingCredentials' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Circle' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: disconnectWatch
      summary: Free the IMEI and keep the history. Admin only.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Circle' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/emergency-info:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getEmergencyInfo
      summary: Needs the alerts right.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/EmergencyInfo' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateEmergencyInfo
      summary: Replace the emergency info. Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateEmergencyInfoRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/EmergencyInfo' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/summary:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getCircleSummary
      summary: Everything on Home, filtered by rights.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/CircleSummary' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/members:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listMembers
      summary: Admin only.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/members/{userId}:
    parameters: [{ $ref: '#/components/parameters/ID' }, { $ref: '#/components/parameters/UserID' }]
    patch:
      operationId: updateMember
      summary: Change a role or rights. Omitted rights keep their value. Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UpdateMemberRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeMember
      summary: Remove a member (admin only), or leave when userId is the caller.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/invites:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listInvites
      summary: Recent invites that were not accepted, newest first. Admin only.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/InviteList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createInvite
      summary: Create a 7-day code. An email target is mailed. Admin only.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CreateInviteRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Failure' }
  /invites/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    delete:
      operationId: revokeInvite
      summary: Admin only.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /invites/{id}/resend:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: resendInvite
      summary: Renew the invite for 7 days and mail it again if its target is an email. Admin only.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Failure' }
  /invites/accept:
    post:
      operationId: acceptInvite
      summary: Join a circle.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AcceptInviteRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Circle' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/alerts:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listAlerts
      summary: Alert history, newest first, 30 a page. Needs the alerts right.
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/AlertStatus' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertPage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/alert-stats:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getAlertStats
      summary: Figures for the last 30 days. Needs the alerts right.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/AlertStats' } } }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getAlert
      summary: Needs the alerts right.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Alert' } } }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/{id}/ack:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: acknowledgeAlert
      summary: Become the handler. The first call wins, and other members get already_handled.
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/AcknowledgeAlertRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Alert' } } }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/{id}/resolve:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: resolveAlert
      summary: Resolve an open or acknowledged alert. If another member already has, fails with alert_resolved.
      requestBody:
        required: false
        content: { application/json: { schema: { $ref: '#/components/schemas/ResolveAlertRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Alert' } } }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/{id}/view:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: recordAlertView
      summary: Add the first view by the caller to the timeline of an unresolved alert.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /alerts/{id}/request-backup:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: requestBackup
      summary: Ask the other members for help, at most once a minute. Handler only.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Alert' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/vitals:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getVitals
      summary: Needs the vitals right.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Vitals' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/vitals/history:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getBatteryHistory
      summary: Downsampled battery levels, for 24h by default. Needs the vitals right.
      parameters:
        - { name: range, in: query, schema: { $ref: '#/components/schemas/HistoryRange' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/BatteryHistory' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/location:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getLocation
      summary: Needs the location right.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Location' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/messages:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listMessages
      summary: The thread, newest first. Needs the message right.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/messages/read:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: markMessagesRead
      summary: Mark the thread as read up to a message. Needs the message right.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MarkMessagesReadRequest' } } }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /messages/{id}/audio:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getMessageAudio
      summary: The audio clip, with Range support. Needs the message right.
      responses:
        '200': { description: The clip, content: { audio/*: { schema: { type: string, format: binary } } } }
        '206': { description: The requested range }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/occurrences:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: listOccurrences
      summary: One day of the planner, by default today in the time zone of the wearer.
      parameters:
        - { name: date, in: query, schema: { type: string, example: '2027-01-10' } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PlannerDay' } } }
        default: { $ref: '#/components/responses/Failure' }
  /circles/{id}/tasks:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    post:
      operationId: createTask
      summary: Needs the planEdit right.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskRequest' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}:
    parameters: [{ $ref: '#/components/parameters/ID' }]
    get:
      operationId: getTask
      summary: Readable by every member.
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateTask
      summary: Change the occurrences that are not yet due. Needs the planEdit right.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteTask
      summary: Remove the occurrences that are not yet due. Needs the planEdit right.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /ws:
    get:
      operationId: openSocket
      summary: WebSocket of ServerFrame and ClientFrame. Offer the subprotocols kinbell.v1 and the access token.
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/Failure' }
  /gateway/records:
    post:
      operationId: postWatchRecord
      summary: Store one watch record. A 2xx means that the record and all its effects are committed.
      security: [{ gatewayToken: [] }]
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/WatchRecord' } }
          multipart/form-data:
            schema:
              type: object
              required: [imei, type, payload, audio]
              properties:
                imei: { type: string }
                type: { type: string, enum: [msg] }
                payload: { type: string, description: The payload as JSON text. }
                audio: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/WatchRecordResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /healthz:
    get:
      operationId: checkLiveness
      summary: Succeeds while the process serves requests.
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Succeeds while the database and the event listener are connected.
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
    gatewayToken: { type: http, scheme: bearer }

  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    UserID: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, description: The nextCursor of the previous page., schema: { type: string } }

  responses:
    Failure:
      description: An error. A 429 carries Retry-After.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }

  schemas:
    # Errors
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - body_too_large
        - unsupported_audio
        - rate_limited
        - unauthorized
        - invalid_credentials
        - invalid_refresh_token
        - wrong_password
        - email_taken
        - terms_required
        - terms_outdated
        - not_permitted
        - not_found
        - no_device
        - watch_already_paired
        - code_expired
        - watch_offline
        - wrong_code
        - too_many_wrong_codes
        - watch_not_paired
        - invite_invalid
        - invite_expired
        - already_member
        - circle_full
        - last_admin
        - already_handled
        - alert_resolved
        - not_handler
        - messages_disabled
        - audio_disabled
        - location_sharing_off
        - task_limit_reached
        - unavailable
        - internal_error
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical text for logs. The app shows its own text for the code.
          type: string
        fields: { $ref: '#/components/schemas/FieldErrors' }
        retryAfterSec: { type: integer }
        handler:
          description: With already_handled.
          allOf: [{ $ref: '#/components/schemas/Person' }]
        circles:
          description: With last_admin, the circles that need another admin.
          type: array
          items: { $ref: '#/components/schemas/CircleName' }
    FieldErrors:
      description: A technical message for each invalid field, by its JSON path.
      type: object
      additionalProperties: { type: string }
    Person:
      description: A user. After account deletion, id is null and name is Former member.
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid, nullable: true }
        name: { type: string }
    CircleName:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    # Accounts
    SignUpRequest:
      type: object
      required: [name, email, password, phone]
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'required,max=60,single_line' }
        email:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim,lcase', validate: 'required,max=254,email' }
        password:
          description: From 8 characters to 72 bytes.
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,password' }
        phone:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'phone', validate: 'required,phone' }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim,lcase', validate: 'required,max=254,email' }
        password:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required' }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required' }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim,lcase', validate: 'required,max=254,email' }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, name, email, phone, termsVersion, termsAcceptedAt, hasAcceptedCurrentTerms, notificationPreferences, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        phone: { type: string }
        termsVersion: { type: string, nullable: true }
        termsAcceptedAt: { type: string, format: date-time, nullable: true }
        hasAcceptedCurrentTerms: { type: boolean }
        notificationPreferences: { $ref: '#/components/schemas/NotificationPreferences' }
        createdAt: { type: string, format: date-time }
    NotificationPreferences:
      type: object
      required: [messages, lowBattery, watchOffline, missedMedication]
      properties:
        messages: { type: boolean }
        lowBattery: { type: boolean }
        watchOffline: { type: boolean }
        missedMedication: { type: boolean }
    NotificationPreferencesPatch:
      type: object
      properties:
        messages: { type: boolean }
        lowBattery: { type: boolean }
        watchOffline: { type: boolean }
        missedMedication: { type: boolean }
    UpdateProfileRequest:
      type: object
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,min=1,max=60,single_line' }
        phone:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'phone', validate: 'omitnil,phone' }
        notificationPreferences: { $ref: '#/components/schemas/NotificationPreferencesPatch' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required' }
        newPassword:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required,password' }
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password:
          type: string
          x-oapi-codegen-extra-tags: { validate: 'required' }
    Terms:
      type: object
      required: [version, body, publishedAt]
      properties:
        version: { type: string }
        body:
          description: Plain paragraphs separated by blank lines. A line that starts with two number signs is a heading.
          type: string
        publishedAt: { type: string, format: date-time }
    AcceptTermsRequest:
      type: object
      required: [version]
      properties:
        version:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'required,max=40,single_line' }
    Faq:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FaqEntry' } }
    FaqEntry:
      type: object
      required: [id, section, question, answer, order]
      properties:
        id: { type: string }
        section: { type: string }
        question: { type: string }
        answer: { type: string }
        order: { type: integer }
    Platform:
      type: string
      enum: [ios, android]
    RegisterDeviceRequest:
      type: object
      required: [platform, notificationsEnabled]
      properties:
        pushToken:
          description: Omitted when the phone cannot provide one.
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,min=1,max=1024,printascii' }
        platform:
          allOf: [{ $ref: '#/components/schemas/Platform' }]
          x-oapi-codegen-extra-tags: { validate: 'enum' }
        notificationsEnabled:
          type: boolean
          x-go-type: '*bool'
          x-oapi-codegen-extra-tags: { validate: 'required' }
        canBypassMute:
          description: Whether alerts sound through mute and Do Not Disturb. Omitted when unknown.
          type: boolean
    # Circles
    Role:
      type: string
      enum: [admin, member]
    Rights:
      type: object
      required: [message, location, vitals, alerts, planEdit]
      properties:
        message: { type: boolean }
        location: { type: boolean }
        vitals: { type: boolean }
        alerts: { type: boolean }
        planEdit: { type: boolean }
    RightsPatch:
      type: object
      properties:
        message: { type: boolean }
        location: { type: boolean }
        vitals: { type: boolean }
        alerts: { type: boolean }
        planEdit: { type: boolean }
    WatchRights:
      type: object
      required: [receiveMessages, sendAudio, shareLocation]
      properties:
        receiveMessages: { type: boolean }
        sendAudio: { type: boolean }
        shareLocation: { type: boolean }
    WatchRightsPatch:
      type: object
      properties:
        receiveMessages: { type: boolean }
        sendAudio: { type: boolean }
        shareLocation: { type: boolean }
    PairingCredentials:
      type: object
      required: [imei, code]
      properties:
        imei:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'digits', validate: 'required,imei' }
        code:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'digits', validate: 'required,len=6,number' }
    CreateCircleRequest:
      type: object
      required: [imei, code, name, birthYear, phone, timeZone]
      properties:
        imei:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'digits', validate: 'required,imei' }
        code:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'digits', validate: 'required,len=6,number' }
        name:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'required,max=60,single_line' }
        birthYear:
          type: integer
          x-oapi-codegen-extra-tags: { validate: 'required,min=1900' }
        phone:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'phone', validate: 'required,phone' }
        timeZone:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'required,timezone' }
    UpdateCircleRequest:
      type: object
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,min=1,max=60,single_line' }
        birthYear:
          type: integer
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1900' }
        phone:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'phone', validate: 'omitnil,phone' }
        timeZone:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,timezone' }
        watchRights: { $ref: '#/components/schemas/WatchRightsPatch' }
    Circle:
      description: A wearer together with the membership of the caller.
      type: object
      required: [id, name, birthYear, phone, timeZone, hasWatch, watchImei, pairedAt, lastReportAt, watchRights, role, rights, isLastAdmin, activeAlerts]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        birthYear: { type: integer }
        phone: { type: string }
        timeZone: { type: string }
        hasWatch: { type: boolean }
        watchImei:
          description: Null without a watch, and for members who are not admins.
          type: string
          nullable: true
        pairedAt: { type: string, format: date-time, nullable: true }
        lastReportAt:
          description: Null without a watch or without the vitals right.
          type: string
          format: date-time
          nullable: true
        watchRights: { $ref: '#/components/schemas/WatchRights' }
        role: { $ref: '#/components/schemas/Role' }
        rights: { $ref: '#/components/schemas/Rights' }
        isLastAdmin: { type: boolean }
        activeAlerts:
          description: Up to 20 unresolved alerts, open ones first, then newest first. Empty without the alerts right.
          type: array
          items: { $ref: '#/components/schemas/AlertSummary' }
    CircleList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Circle' } }
        nextCursor:
          description: Always null.
          type: string
          nullable: true
    CircleSummary:
      description: A part is also null when the caller lacks its right. See circle.rights.
      type: object
      required: [circle, latestMessage, unreadMessageCount, fix, vitals, lastAlert, members, setup]
      properties:
        circle: { $ref: '#/components/schemas/Circle' }
        latestMessage: { allOf: [{ $ref: '#/components/schemas/Message' }], nullable: true }
        unreadMessageCount:
          description: At most 100.
          type: integer
        fix: { allOf: [{ $ref: '#/components/schemas/Fix' }], nullable: true }
        vitals: { allOf: [{ $ref: '#/components/schemas/Vitals' }], nullable: true }
        lastAlert: { allOf: [{ $ref: '#/components/schemas/AlertSummary' }], nullable: true }
        members:
          description: For admins.
          type: array
          items: { $ref: '#/components/schemas/Member' }
          nullable: true
        setup:
          description: For admins.
          allOf: [{ $ref: '#/components/schemas/SetupProgress' }]
          nullable: true
    SetupProgress:
      type: object
      required: [hasEmergencyInfo, hasInvited, hasSentTestAlert]
      properties:
        hasEmergencyInfo: { type: boolean }
        hasInvited: { type: boolean }
        hasSentTestAlert: { type: boolean }
    EmergencyInfo:
      description: Text fields that are not set are empty strings.
      type: object
      required: [homeAddress, doorCode, conditions, medicines, allergies, emergencyNumber, defaultEmergencyNumber]
      properties:
        homeAddress: { type: string }
        doorCode:
          description: Null when hidden. Members who are not admins get it only during an unresolved alert.
          type: string
          nullable: true
        conditions: { type: string }
        medicines: { type: string }
        allergies: { type: string }
        emergencyNumber:
          description: The stored number, or else the default.
          type: string
        defaultEmergencyNumber:
          description: The short number of the country of the phone of the wearer.
          type: string
    UpdateEmergencyInfoRequest:
      description: An omitted field is cleared.
      type: object
      properties:
        homeAddress:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,max=300,plain_text' }
        doorCode:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,max=100,single_line' }
        conditions:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,max=1000,plain_text' }
        medicines:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,max=1000,plain_text' }
        allergies:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,max=1000,plain_text' }
        emergencyNumber:
          description: A short number or a full phone number. Empty selects the default.
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,max=40,single_line' }
    ReachabilityStatus:
      type: string
      enum:
        - reachable
        - may_be_silent
        - device_inactive
        - notifications_off
        - no_device
        - no_alerts_right
    Reachability:
      type: object
      required: [status, canGetAlerts, lastSeenAt]
      properties:
        status: { $ref: '#/components/schemas/ReachabilityStatus' }
        canGetAlerts:
          description: True for reachable, may_be_silent and device_inactive.
          type: boolean
        lastSeenAt: { type: string, format: date-time, nullable: true }
    Member:
      type: object
      required: [userId, name, phone, role, rights, joinedAt, reachability]
      properties:
        userId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        rights: { $ref: '#/components/schemas/Rights' }
        joinedAt: { type: string, format: date-time }
        reachability: { $ref: '#/components/schemas/Reachability' }
    MemberList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        nextCursor:
          description: Always null.
          type: string
          nullable: true
    UpdateMemberRequest:
      type: object
      properties:
        role:
          allOf: [{ $ref: '#/components/schemas/Role' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        rights: { $ref: '#/components/schemas/RightsPatch' }
    InviteStatus:
      type: string
      enum: [pending, accepted, revoked, expired]
    InviteChannel:
      type: string
      enum: [email, phone]
    Invite:
      type: object
      required: [id, wearerId, code, target, channel, rights, status, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        wearerId: { type: string, format: uuid }
        code: { type: string }
        target: { type: string }
        channel: { $ref: '#/components/schemas/InviteChannel' }
        rights: { $ref: '#/components/schemas/Rights' }
        status: { $ref: '#/components/schemas/InviteStatus' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    InviteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        nextCursor:
          description: Always null.
          type: string
          nullable: true
    CreateInviteRequest:
      type: object
      required: [target]
      properties:
        target:
          description: An email address or a phone number.
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'required,max=254,single_line' }
        rights: { $ref: '#/components/schemas/RightsPatch' }
    AcceptInviteRequest:
      type: object
      required: [code]
      properties:
        code:
          description: Any letter case, with or without spaces and dashes.
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'required,max=64,single_line' }
    # Alerts
    AlertType:
      type: string
      enum: [emergency, help]
    AlertStatus:
      type: string
      enum: [open, acknowledged, resolved]
    AlertOutcome:
      type: string
      enum: [helped, emergency_services, false_alarm]
    AlertSummary:
      type: object
      required: [id, wearerId, wearerName, type, status, pressedAt, receivedAt, handledByUserId, handler, acknowledgedAt, resolver, resolvedAt, outcome, wearerUtcOffsetMinutes, isHandlerGone]
      properties:
        id: { type: string, format: uuid }
        wearerId: { type: string, format: uuid }
        wearerName: { type: string }
        type: { $ref: '#/components/schemas/AlertType' }
        status: { $ref: '#/components/schemas/AlertStatus' }
        pressedAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        handledByUserId: { type: string, format: uuid, nullable: true }
        handler: { allOf: [{ $ref: '#/components/schemas/Person' }], nullable: true }
        acknowledgedAt: { type: string, format: date-time, nullable: true }
        resolver: { allOf: [{ $ref: '#/components/schemas/Person' }], nullable: true }
        resolvedAt: { type: string, format: date-time, nullable: true }
        outcome: { allOf: [{ $ref: '#/components/schemas/AlertOutcome' }], nullable: true }
        wearerUtcOffsetMinutes:
          description: The UTC offset of the wearer at the time of the press.
          type: integer
        isHandlerGone:
          description: The handler of this unresolved alert has left the circle or lost the alerts right.
          type: boolean
    Alert:
      allOf: [{ $ref: '#/components/schemas/AlertSummary' }, { $ref: '#/components/schemas/AlertDetails' }]
      x-go-type: AlertWithDetails
    AlertDetails:
      type: object
      required: [resolvedNote, batteryPct, locationAccess, fix, newerFix, events, contacts, wearerPhone, wearerTimeZone, wearerLocalPressedAt, emergencyNumber, otherOpenAlertIds, otherUnresolvedAlertIds]
      properties:
        resolvedNote: { type: string, nullable: true }
        batteryPct: { type: integer, nullable: true }
        locationAccess: { $ref: '#/components/schemas/LocationAccess' }
        fix:
          description: The position at the time of the press.
          allOf: [{ $ref: '#/components/schemas/Fix' }]
          nullable: true
        newerFix:
          description: Until the alert is resolved, the latest position if it is later than fix or if fix is null.
          allOf: [{ $ref: '#/components/schemas/Fix' }]
          nullable: true
        events: { type: array, items: { $ref: '#/components/schemas/AlertEvent' } }
        contacts:
          description: The other members with the alerts right, until the alert is resolved.
          type: array
          items: { $ref: '#/components/schemas/Contact' }
        wearerPhone: { type: string }
        wearerTimeZone: { type: string }
        wearerLocalPressedAt:
          description: 'The time of the press on the clock of the wearer, as YYYY-MM-DDTHH:mm:ss.'
          type: string
        emergencyNumber: { type: string }
        otherOpenAlertIds: { type: array, items: { type: string, format: uuid } }
        otherUnresolvedAlertIds: { type: array, items: { type: string, format: uuid } }
    LocationAccess:
      type: string
      enum: [allowed, not_permitted, sharing_off]
    AlertEventKind:
      type: string
      enum:
        - pressed
        - time_replaced
        - received_late
        - sent
        - opened
        - location_attached
        - reminded
        - mailed
        - acknowledged
        - backup_requested
        - handler_left
        - resolved
    AlertEvent:
      type: object
      required: [kind, at, text]
      properties:
        kind: { $ref: '#/components/schemas/AlertEventKind' }
        at: { type: string, format: date-time }
        text: { type: string }
    Contact:
      type: object
      required: [userId, name, phone]
      properties:
        userId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
    AlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AlertSummary' } }
        nextCursor: { type: string, nullable: true }
    AlertStats:
      type: object
      required: [alertCount, medianAcknowledgeSec, falseAlarmCount]
      properties:
        alertCount: { type: integer }
        medianAcknowledgeSec: { type: integer, nullable: true }
        falseAlarmCount: { type: integer }
    AcknowledgeAlertRequest:
      type: object
      properties:
        otherAlertIds:
          description: Further alerts of the same wearer to acknowledge. Only alerts that the caller names are changed.
          type: array
          items: { type: string, format: uuid, x-go-type: InputID }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
    ResolveAlertRequest:
      type: object
      properties:
        note:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,max=500,plain_text' }
        outcome:
          allOf: [{ $ref: '#/components/schemas/AlertOutcome' }]
          x-oapi-codegen-extra-tags: { validate: 'omitnil,enum' }
        otherAlertIds:
          description: Further alerts of the same wearer to resolve. Only alerts that the caller names are changed.
          type: array
          items: { type: string, format: uuid, x-go-type: InputID }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
    # Vitals and location
    VitalsReport:
      type: object
      required: [batteryPct, charging, wifiConnected, wifiName, cellConnected, cellBars, reportedAt]
      properties:
        batteryPct: { type: integer }
        charging: { type: boolean }
        wifiConnected: { type: boolean }
        wifiName: { type: string, nullable: true }
        cellConnected: { type: boolean }
        cellBars: { type: integer }
        reportedAt: { type: string, format: date-time }
    Vitals:
      type: object
      required: [report, hasWatch, lastReportAt, isOffline, estimatedMinutesLeft]
      properties:
        report: { allOf: [{ $ref: '#/components/schemas/VitalsReport' }], nullable: true }
        hasWatch: { type: boolean }
        lastReportAt:
          description: The newest record of any type, never earlier than pairing.
          type: string
          format: date-time
          nullable: true
        isOffline: { type: boolean }
        estimatedMinutesLeft: { type: integer, nullable: true }
    HistoryRange:
      type: string
      enum: ['24h', '7d']
    BatteryPoint:
      type: object
      required: [at, batteryPct]
      properties:
        at: { type: string, format: date-time }
        batteryPct: { type: integer }
    Period:
      type: object
      required: [from, to]
      properties:
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
    BatteryHistory:
      type: object
      required: [from, to, points, chargingPeriods, gaps]
      properties:
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        points: { type: array, items: { $ref: '#/components/schemas/BatteryPoint' } }
        chargingPeriods: { type: array, items: { $ref: '#/components/schemas/Period' } }
        gaps:
          description: Periods without reports.
          type: array
          items: { $ref: '#/components/schemas/Period' }
    FixSource:
      type: string
      enum: [gps, wifi]
    Fix:
      description: Accuracy and source are null for the coordinates of an SOS.
      type: object
      required: [lat, lng, accuracyM, source, takenAt]
      properties:
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        accuracyM: { type: integer, nullable: true }
        source: { allOf: [{ $ref: '#/components/schemas/FixSource' }], nullable: true }
        takenAt: { type: string, format: date-time }
    LocateRequest:
      type: object
      required: [requestedAt, nextAllowedAt, isAnswered]
      properties:
        requestedAt: { type: string, format: date-time }
        nextAllowedAt: { type: string, format: date-time }
        isAnswered: { type: boolean }
    Location:
      type: object
      required: [fix, isSharingEnabled, locateRequest]
      properties:
        fix: { allOf: [{ $ref: '#/components/schemas/Fix' }], nullable: true }
        isSharingEnabled: { type: boolean }
        locateRequest:
          description: The latest Locate now request by any member.
          allOf: [{ $ref: '#/components/schemas/LocateRequest' }]
          nullable: true
    # Messages
    MessageKind:
      type: string
      enum: [text, audio]
    MessageStatus:
      type: string
      enum: [queued, sent, delivered, acknowledged, failed]
    Message:
      type: object
      required: [id, wearerId, isFromWearer, senderUserId, senderName, kind, body, audioUrl, durationSec, status, createdAt, acknowledgedAt]
      properties:
        id: { type: string, format: uuid }
        wearerId: { type: string, format: uuid }
        isFromWearer: { type: boolean }
        senderUserId:
          description: Null for the wearer and for a deleted account.
          type: string
          format: uuid
          nullable: true
        senderName: { type: string }
        kind: { $ref: '#/components/schemas/MessageKind' }
        body: { type: string, nullable: true }
        audioUrl:
          description: A path on this server.
          type: string
          nullable: true
        durationSec: { type: integer, nullable: true }
        status: { $ref: '#/components/schemas/MessageStatus' }
        createdAt: { type: string, format: date-time }
        acknowledgedAt: { type: string, format: date-time, nullable: true }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    MarkMessagesReadRequest:
      type: object
      required: [messageId]
      properties:
        messageId:
          type: string
          format: uuid
          x-go-type: InputID
          x-oapi-codegen-extra-tags: { validate: 'required' }
    # Planner
    TaskCategory:
      type: string
      enum: [water, medication, walk, other]
    OccurrenceStatus:
      type: string
      enum: [pending, done, missed]
    Repeat:
      description: Once, every day, or on weekdays from 0 (Sunday) to 6.
      x-go-type: RepeatRule
      oneOf:
        - { type: string, enum: [none, daily] }
        - { type: array, minItems: 1, items: { type: integer, minimum: 0, maximum: 6 } }
    TaskRequest:
      type: object
      required: [title, category, time, repeat]
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'required,max=60,single_line' }
        category:
          allOf: [{ $ref: '#/components/schemas/TaskCategory' }]
          x-oapi-codegen-extra-tags: { validate: 'enum' }
        time:
          description: 'HH:mm in the time zone of the wearer.'
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'required,datetime=15:04' }
        repeat:
          allOf: [{ $ref: '#/components/schemas/Repeat' }]
          x-oapi-codegen-extra-tags: { validate: 'required' }
        date:
          description: The date of a task that does not repeat.
          type: string
          nullable: true
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,datetime=2006-01-02' }
        note:
          type: string
          nullable: true
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'omitnil,max=200,plain_text' }
    Task:
      type: object
      required: [id, wearerId, title, category, time, repeat, date, note, createdBy]
      properties:
        id: { type: string, format: uuid }
        wearerId: { type: string, format: uuid }
        title: { type: string }
        category: { $ref: '#/components/schemas/TaskCategory' }
        time: { type: string }
        repeat: { $ref: '#/components/schemas/Repeat' }
        date: { type: string, nullable: true }
        note: { type: string, nullable: true }
        createdBy: { type: string, format: uuid, nullable: true }
    Occurrence:
      type: object
      required: [taskId, date, title, category, time, repeat, note, status, dueAt, missedAt, doneAt, doneTime, isTaskDeleted]
      properties:
        taskId: { type: string, format: uuid }
        date: { type: string }
        title: { type: string }
        category: { $ref: '#/components/schemas/TaskCategory' }
        time: { type: string }
        repeat: { $ref: '#/components/schemas/Repeat' }
        note: { type: string, nullable: true }
        status: { $ref: '#/components/schemas/OccurrenceStatus' }
        dueAt: { type: string, format: date-time }
        missedAt:
          description: When a pending occurrence becomes missed.
          type: string
          format: date-time
        doneAt: { type: string, format: date-time, nullable: true }
        doneTime:
          description: 'HH:mm in the time zone of the wearer.'
          type: string
          nullable: true
        isTaskDeleted: { type: boolean }
    PlannerDay:
      type: object
      required: [date, today, timeZone, utcOffsetMinutes, items]
      properties:
        date: { type: string }
        today:
          description: The current date of the wearer.
          type: string
        timeZone: { type: string }
        utcOffsetMinutes:
          description: The current offset of timeZone.
          type: integer
        items: { type: array, items: { $ref: '#/components/schemas/Occurrence' } }
    # Watch records
    WatchRecordType:
      type: string
      enum: [pairing, sos, location, vitals, msg, delivered, ack, taskDone]
    WatchRecord:
      type: object
      required: [imei, type]
      properties:
        imei:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'digits', validate: 'required,imei' }
        type:
          allOf: [{ $ref: '#/components/schemas/WatchRecordType' }]
          x-oapi-codegen-extra-tags: { validate: 'enum' }
        payload:
          description: The fields of each type are listed in docs/gateway.md.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { mod: '-', validate: '-' }
    WatchRecordResult:
      type: object
      properties:
        alertId:
          description: For sos.
          type: string
          format: uuid
        code:
          description: For pairing.
          type: string
        expiresAt:
          description: For pairing.
          type: string
          format: date-time
        messageId:
          description: For msg.
          type: string
          format: uuid
    # WebSocket frames
    WearerReference:
      type: object
      required: [wearerId]
      properties:
        wearerId: { type: string, format: uuid }
    MessageStatusChange:
      type: object
      required: [id, wearerId, status, acknowledgedAt]
      properties:
        id: { type: string, format: uuid }
        wearerId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/MessageStatus' }
        acknowledgedAt: { type: string, format: date-time, nullable: true }
    Heartbeat:
      type: object
      required: [serverTime]
      properties:
        serverTime: { type: string, format: date-time }
    RequestResult:
      type: object
      required: [ok]
      properties:
        ok: { type: boolean }
        error: { $ref: '#/components/schemas/Error' }
        message:
          description: 'For message:send.'
          allOf: [{ $ref: '#/components/schemas/Message' }]
        locateRequest:
          description: 'For locate:request.'
          allOf: [{ $ref: '#/components/schemas/LocateRequest' }]
    SendMessageRequest:
      type: object
      required: [wearerId, text]
      properties:
        wearerId:
          type: string
          format: uuid
          x-go-type: InputID
          x-oapi-codegen-extra-tags: { validate: 'required' }
        text:
          type: string
          x-oapi-codegen-extra-tags: { mod: 'trim', validate: 'required,max=160,plain_text' }
    ServerFrameType:
      type: string
      enum:
        - 'alert:new'
        - 'alert:update'
        - 'alert:timeline'
        - 'circle:update'
        - 'connection:heartbeat'
        - 'fix:new'
        - 'locate:update'
        - 'message:new'
        - 'message:status'
        - 'request:ack'
        - 'task:update'
        - 'vitals:new'
    ServerFrame:
      description: |
        A heartbeat arrives on connect and every 25 seconds. The server closes the socket whenever
        events may have been lost, so a client refetches after each reconnect. circle:update covers
        the wearer, members, invites and rights, and also reaches a user who was just removed.
      x-go-type: json.RawMessage
      oneOf:
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['alert:new'] }
            payload: { $ref: '#/components/schemas/AlertSummary' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['alert:update'] }
            payload: { $ref: '#/components/schemas/AlertSummary' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['alert:timeline'] }
            payload: { $ref: '#/components/schemas/WearerReference' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['circle:update'] }
            payload: { $ref: '#/components/schemas/WearerReference' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['connection:heartbeat'] }
            payload: { $ref: '#/components/schemas/Heartbeat' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['fix:new'] }
            payload: { $ref: '#/components/schemas/WearerReference' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['locate:update'] }
            payload: { $ref: '#/components/schemas/WearerReference' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['message:new'] }
            payload: { $ref: '#/components/schemas/Message' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['message:status'] }
            payload: { $ref: '#/components/schemas/MessageStatusChange' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['task:update'] }
            payload: { $ref: '#/components/schemas/WearerReference' }
        - type: object
          required: [type, payload]
          properties:
            type: { type: string, enum: ['vitals:new'] }
            payload: { $ref: '#/components/schemas/WearerReference' }
        - type: object
          required: [type, id, payload]
          properties:
            type: { type: string, enum: ['request:ack'] }
            id: { type: string }
            payload: { $ref: '#/components/schemas/RequestResult' }
    ClientFrame:
      description: |
        Each frame gets a request:ack with the same id. The id of message:send becomes the id of the
        message, so a retry never duplicates it. A frame is limited to 4 KB.
      x-go-type: json.RawMessage
      oneOf:
        - type: object
          required: [type, id, payload]
          properties:
            type: { type: string, enum: ['message:send'] }
            id: { type: string, format: uuid }
            payload: { $ref: '#/components/schemas/SendMessageRequest' }
        - type: object
          required: [type, id, payload]
          properties:
            type: { type: string, enum: ['locate:request'] }
            id: { type: string }
            payload: { $ref: '#/components/schemas/WearerReference' }
