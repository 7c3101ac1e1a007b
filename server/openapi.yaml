openapi: 3.0.3
info:
  title: Fermata API
  version: 1.0.0
  description: Accounts, and the conversion of recordings and sheet music into lessons.

security:
  - bearerAuth: []

paths:
  /auth/guest:
    post:
      operationId: createGuest
      summary: Create an anonymous account.
      security: []
      responses:
        '201': { $ref: '#/components/responses/Session' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/Error' }

  /auth/request-code:
    post:
      operationId: requestCode
      summary: Email a sign-in code. The response does not reveal whether the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: The SMTP server accepted the message. }
        '400': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a code for a session. With a guest's token, the account adopts its files.
      security: [{}, { bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '429': { $ref: '#/components/responses/RateLimited' }
        5XX: { $ref: '#/components/responses/Error' }

  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Rotate a refresh token. The request can be repeated until the new token is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the session of a refresh token, including its access tokens.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: The session does not exist any more. }
        '400': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with its sessions, files and pending conversions.
      responses:
        '204': { description: The account is deleted. }
        '401': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }

  /files:
    get:
      operationId: listFiles
      summary: List the account's files, oldest first.
      responses:
        '200':
          description: All files. The quota bounds their number.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileList' }
        '401': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }
    post:
      operationId: uploadFile
      summary: Upload a recording, a PDF or page images, and start the conversion.
      parameters:
        - name: Idempotency-Key
          in: header
          description: >-
            An upload with the key of an existing file returns that file, and restarts its
            conversion if it failed. The default is the SHA-256 of the content.
          schema: { $ref: '#/components/schemas/IdempotencyKey' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  description: One part, or up to 50 page images in order. 50 MiB in total.
                  type: array
                  items: { type: string, format: binary }
                title:
                  description: The default is the first part's file name without its extension.
                  type: string
      responses:
        '201':
          description: The file is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadResult' }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '403': { $ref: '#/components/responses/Error' }
        '408': { $ref: '#/components/responses/Error' }
        '413': { $ref: '#/components/responses/Error' }
        '422': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }

  /files/{id}:
    parameters:
      - $ref: '#/components/parameters/FileID'
    patch:
      operationId: renameFile
      summary: Change the title.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RenameRequest' }
      responses:
        '204': { description: The title is changed. }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFile
      summary: Delete the file with its result and pending conversion.
      responses:
        '204': { description: The file is deleted. }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }

  /files/{id}/status:
    parameters:
      - $ref: '#/components/parameters/FileID'
    get:
      operationId: getFileStatus
      summary: Get the state of the conversion.
      responses:
        '200':
          description: The current state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileStatus' }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }

  /files/{id}/events:
    parameters:
      - $ref: '#/components/parameters/FileID'
    get:
      operationId: watchFileStatus
      summary: Open a WebSocket that sends a FileStatus now and after each change.
      description: >-
        The server closes the socket after a ready or failed status, or when the file or the
        session is deleted. A client that cannot set the Authorization header offers the
        subprotocols "bearer" and the access token, in that order.
      responses:
        '101': { description: The WebSocket is open. }
        '400': { $ref: '#/components/responses/Error' }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }

  /files/{id}/arrangements:
    parameters:
      - $ref: '#/components/parameters/FileID'
    get:
      operationId: getFileArrangements
      summary: Get the notes of the three levels.
      responses:
        '200':
          description: The levels.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Arrangements' }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }

  /files/{id}/score:
    parameters:
      - $ref: '#/components/parameters/FileID'
    get:
      operationId: getFileScore
      summary: Get the song's fields and the source that the levels were arranged from.
      responses:
        '200':
          description: The song and its source.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FileScore' }
        '401': { $ref: '#/components/responses/Error' }
        '404': { $ref: '#/components/responses/Error' }
        '409': { $ref: '#/components/responses/Error' }
        5XX: { $ref: '#/components/responses/Error' }

  /health/live:
    get:
      operationId: checkLiveness
      summary: Check that the process responds.
      security: []
      responses:
        '204': { description: The process responds. }

  /health/ready:
    get:
      operationId: checkReadiness
      summary: Check that MySQL and Redis respond.
      security: []
      responses:
        '204': { description: Both respond. }
        '503': { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    FileID:
      name: id
      in: path
      required: true
      description: A remoteFileId. Another account's file is not found.
      schema: { type: string }

  responses:
    Session:
      description: The tokens of a session.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SessionTokens' }
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
    RateLimited:
      description: The client or the email address exceeded a rate limit.
      headers:
        Retry-After:
          description: Seconds until the next request is allowed.
          required: true
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    ErrorBody:
      type: object
      additionalProperties: false
      required: [errorCode, message]
      properties:
        errorCode: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: For developers; the app does not show it. }

    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_code
        - unauthorized
        - quota_exceeded
        - not_found
        - upload_interrupted
        - not_ready
        - too_long
        - unreadable
        - rate_limited
        - internal
        - unavailable

    Email: { type: string, maxLength: 254, pattern: '^\s*[^\s@]+@[^\s@]+\s*$' }
    Title: { type: string, maxLength: 200, pattern: '\S' }
    IdempotencyKey: { type: string, pattern: '^[A-Za-z0-9_.:-]{1,64}$' }

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }

    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{6}$' }

    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 200 }

    RenameRequest:
      type: object
      required: [title]
      properties:
        title: { $ref: '#/components/schemas/Title' }

    SessionTokens:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, email]
      properties:
        accessToken: { type: string, description: A JWT that expires after 15 minutes. }
        refreshToken: { type: string }
        email: { type: string, nullable: true, description: Null for a guest. }

    UploadResult:
      type: object
      additionalProperties: false
      required: [remoteFileId]
      properties:
        remoteFileId: { type: string }

    ConversionStatus: { type: string, enum: [processing, ready, failed] }

    FileStatus:
      type: object
      additionalProperties: false
      required: [status, confidence, errorCode]
      properties:
        status: { $ref: '#/components/schemas/ConversionStatus' }
        confidence: { type: number, format: double, minimum: 0, maximum: 1, nullable: true }
        errorCode:
          type: string
          x-go-type: string
          nullable: true
          enum: [unreadable, too_long, no_notes, null]
        progress:
          description: Present only while processing.
          type: number
          format: double
          minimum: 0
          maximum: 1

    FileList:
      type: object
      additionalProperties: false
      required: [files]
      properties:
        files: { type: array, items: { $ref: '#/components/schemas/FileSummary' } }

    FileSummary:
      type: object
      additionalProperties: false
      required: [remoteFileId, idempotencyKey, title, sourceType, status, createdAt]
      properties:
        remoteFileId: { type: string }
        idempotencyKey: { $ref: '#/components/schemas/IdempotencyKey' }
        title: { $ref: '#/components/schemas/Title' }
        sourceType: { type: string, enum: [audio, pdf, image] }
        status: { $ref: '#/components/schemas/ConversionStatus' }
        createdAt: { type: string, format: date-time }

    Arrangements:
      type: object
      additionalProperties: false
      required: [easy, medium, pro]
      properties:
        easy: { type: array, items: { $ref: '#/components/schemas/Note' } }
        medium: { type: array, items: { $ref: '#/components/schemas/Note' } }
        pro: { type: array, items: { $ref: '#/components/schemas/Note' } }

    Note:
      description: docs/data-model.md specifies the optional fields.
      type: object
      required: [id, pitch, startBeat, durationBeats, hand, finger, bar]
      properties:
        id: { type: integer }
        pitch: { type: integer, minimum: 21, maximum: 108 }
        startBeat: { type: number, minimum: 0 }
        durationBeats: { type: number, minimum: 0 }
        hand: { type: string, enum: [L, R] }
        finger: { type: integer, minimum: 1, maximum: 5 }
        bar: { type: integer, minimum: 1 }

    FileScore:
      type: object
      additionalProperties: false
      required: [song, difficulties, source, confidence, lowConfidenceBars]
      properties:
        song: { $ref: '#/components/schemas/Song' }
        difficulties:
          type: object
          additionalProperties: false
          required: [easy, medium, pro]
          properties:
            easy: { $ref: '#/components/schemas/Difficulty' }
            medium: { $ref: '#/components/schemas/Difficulty' }
            pro: { $ref: '#/components/schemas/Difficulty' }
        source:
          description: A Performance or a Score, as docs/data-model.md specifies.
          type: object
          required: [kind, parts, notes]
          properties:
            kind: { type: string, enum: [performance, score] }
            parts: { type: array, items: { type: object } }
            notes: { type: array, items: { type: object } }
        confidence: { type: number, minimum: 0, maximum: 1 }
        lowConfidenceBars: { type: array, items: { type: integer, minimum: 1 } }

    Difficulty: { type: integer, minimum: 1, maximum: 10 }

    Song:
      type: object
      required: [title, composer, bars, bpm, timeSig, keySig, barTable, tempoMap, playOrder]
      properties:
        title: { type: string, nullable: true, description: The title that the source states. }
        composer: { type: string, nullable: true }
        bars: { type: integer, minimum: 1 }
        bpm: { type: number }
        timeSig: { type: string }
        keySig: { type: string }
        barTable: { type: array, items: { type: object } }
        tempoMap: { type: array, items: { type: object } }
        playOrder: { type: array, items: { type: integer } }
