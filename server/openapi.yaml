openapi: 3.1.0
info:
  title: Beaconline API
  version: 1.0.0
  description: |
    Issuer sign-in, the alert feed, push and the CAP export.

    - String lengths count Unicode code points.
    - Every error is an `ErrorResponse`, including 404 for an unknown route and 405 for an unknown method.
    - Responses carry `Cache-Control: no-store`, so `Date` is always the server's current time.
    - CORS exposes `Date`, `Next-Since`, `Link` and `Retry-After`.
servers:
  - url: /
tags:
  - { name: auth, description: Issuer sign-in. }
  - { name: alerts, description: Publishing alerts and reading the feed. }
  - { name: keys, description: Key records signed by the authority key. }
  - { name: push, description: Registration for the push socket. }
  - { name: socket, description: The push socket. }
  - { name: cap, description: The alerts in the Common Alerting Protocol 1.2. }
  - { name: health, description: Probes for a supervisor or load balancer. }
paths:
  /auth/login:
    post:
      operationId: signIn
      tags: [auth]
      summary: Sign in and register the phone's signing key
      description: >-
        `email` is trimmed and compared in lowercase. If `publicKey` is absent, `keyId` and `issuerKey` refer to the
        account's latest key that is not revoked, or are null. A token lapses when it is idle for 90 days.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401':
          description: The email is unknown, the password is wrong or the account is disabled.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '409':
          description: Another account registered `publicKey`, or it has been revoked.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedMediaType' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [auth]
      summary: Invalidate the token
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: Signed out. Alerts already sent stay valid. }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /alerts:
    get:
      operationId: listAlerts
      tags: [alerts]
      summary: Read one page of the feed
      description: >-
        Each commit gets a later receive time than the one before it, so a client that repeats the request with
        `since` set to `Next-Since` sees every later alert exactly once.
      parameters:
        - name: since
          in: query
          description: >-
            An exclusive lower bound on the receive time. Without it, the page holds unexpired alerts only. With it,
            expired alerts are included.
          allowReserved: true
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: One page of up to 500 alerts, in ascending order of the server's receive time.
          headers:
            Next-Since:
              description: The `since` of the next request. Present on every page, even an empty one.
              required: true
              schema: { type: string, format: date-time }
            Link:
              description: Has `rel="next"`, and is present only while more alerts remain.
              schema: { type: string }
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
    post:
      operationId: postAlert
      tags: [alerts]
      summary: Publish an alert of the signed-in issuer
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Alert' }
      responses:
        '200': { description: The same alert was already stored. }
        '201': { description: Stored durably and pushed to subscribers. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/InvalidToken' }
        '403': { $ref: '#/components/responses/KeyRefused' }
        '409': { $ref: '#/components/responses/AlertIdInUse' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedMediaType' }
        '422': { $ref: '#/components/responses/AlertRefused' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /relayed-alerts:
    post:
      operationId: postRelayedAlert
      tags: [alerts]
      summary: Publish an alert with its signature as the only credential
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Alert' }
      responses:
        '200': { description: The same alert was already stored. }
        '201': { description: Stored durably and pushed to subscribers. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '403': { $ref: '#/components/responses/KeyRefused' }
        '409': { $ref: '#/components/responses/AlertIdInUse' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedMediaType' }
        '422': { $ref: '#/components/responses/AlertRefused' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /issuer-keys:
    get:
      operationId: listIssuerKeys
      tags: [keys]
      summary: List all key records, revoked ones included
      responses:
        '200':
          description: The key records.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/IssuerKey' } }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /devices:
    post:
      operationId: registerDevice
      tags: [push]
      summary: Register a phone's push token
      description: >-
        `token` is a random secret that the phone generates. A registration is deleted 90 days after its last
        subscription.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204': { description: Registered. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/BodyTooLarge' }
        '415': { $ref: '#/components/responses/UnsupportedMediaType' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /push:
    get:
      operationId: openPushSocket
      tags: [socket]
      summary: Receive new alerts and key records over a WebSocket
      description: |
        Messages are JSON text. A client pulls the feed after `subscribed`, which covers the time it was away.

        | Sender | Message | Meaning |
        |---|---|---|
        | Client | `{"type":"subscribe","token":…}` | Once, within 10 s, with the token of `POST /devices` |
        | Server | `{"type":"subscribed"}` | Every later change will be delivered, in commit order |
        | Server | `{"type":"alert","alert":…}` | A new `Alert` |
        | Server | `{"type":"issuerKey","issuerKey":…}` | A new or revoked `IssuerKey`, ahead of alerts that need it |
        | Client | `{"type":"ping"}` | Answered by `{"type":"pong"}` |

        | Close code | Cause |
        |---|---|
        | 1001 | The instance is shutting down |
        | 1006 | The client stopped reading, or did not answer a WebSocket ping |
        | 1009 | A message exceeded 1,024 bytes |
        | 1013 | The token could not be checked because the database is unavailable |
        | 4400 | An unknown or malformed message, or a second `subscribe` |
        | 4401 | The token is not registered; call `POST /devices` again |
        | 4408 | No subscription within 10 s |
        | 4429 | More than 60 messages in 30 s |
      responses:
        '101': { description: The WebSocket is open. }
        '400': { $ref: '#/components/responses/BadRequest' }
        '426':
          description: The request is not a WebSocket handshake.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
  /cap/feed.atom:
    get:
      operationId: getCapFeed
      tags: [cap]
      summary: List the CAP messages of unexpired alerts
      description: A cancelled alert is replaced by its `Cancel` message, so a new consumer never sounds it.
      responses:
        '200':
          description: An Atom feed, newest first. Each entry links to its CAP document.
          content:
            application/atom+xml:
              schema: { type: string }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /cap/alerts/{id}.xml:
    get:
      operationId: getCapAlert
      tags: [cap]
      summary: Read one alert as a CAP message
      description: >-
        A cancellation is a `Cancel` message that references its target. An alert whose key was revoked becomes a
        `Cancel` message with the identifier `{id}.revoked`, which references the original.
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: revoked
          in: query
          description: Ignored. The Atom feed adds it so that a withdrawal has a URL that no consumer has seen.
          schema: { type: boolean }
      responses:
        '200':
          description: A CAP 1.2 document.
          content:
            application/cap+xml:
              schema: { type: string }
        '400': { $ref: '#/components/responses/BadRequest' }
        '404':
          description: No alert has this id, or it is a cancellation whose target is unknown or another issuer's.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ErrorResponse' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        '503': { $ref: '#/components/responses/Unavailable' }
  /healthz:
    get:
      operationId: checkLiveness
      tags: [health]
      summary: Check that the process is alive
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
  /readyz:
    get:
      operationId: checkReadiness
      tags: [health]
      summary: Check that the database is reachable
      responses:
        '200': { $ref: '#/components/responses/Healthy' }
        '503': { $ref: '#/components/responses/Unavailable' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
  headers:
    RetryAfter:
      description: Seconds to wait before the next attempt.
      required: true
      schema: { type: integer, minimum: 1 }
  responses:
    Healthy:
      description: The check passed.
      content:
        application/json:
          schema:
            type: object
            required: [status]
            properties:
              status: { type: string, enum: [ok] }
    BadRequest:
      description: The request is malformed. The message names the field.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    InvalidToken:
      description: The bearer token is missing, unknown, expired or ended by a revocation.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    KeyRefused:
      description: The signing key is unknown, revoked or another issuer's.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    AlertIdInUse:
      description: An alert with other content has this id.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    BodyTooLarge:
      description: The body exceeds 16 KiB.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    UnsupportedMediaType:
      description: The body is not uncompressed `application/json`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    AlertRefused:
      description: The signature or the lifetime is invalid, or `issuedAt` is over 10 minutes ahead.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    TooManyRequests:
      description: The client's address has exceeded a rate limit.
      headers:
        Retry-After: { $ref: '#/components/headers/RetryAfter' }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
    Unavailable:
      description: The database is unreachable.
      headers:
        Retry-After: { $ref: '#/components/headers/RetryAfter' }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    Severity:
      type: string
      enum: [low, medium, high, critical]
    Category:
      type: string
      enum: [weather, security, public_safety, health, fire, other]
    Uuid:
      type: string
      pattern: '^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      description: A calendar date and time in UTC, with or without milliseconds.
      pattern: '^[2-9][0-9]{3}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]([.][0-9]{3})?Z$'
    KeyId:
      type: string
      description: SHA-256 of the decoded public key, truncated to 16 bytes, in hex.
      pattern: '^[0-9a-f]{32}$'
    PublicKey:
      type: string
      description: A raw Ed25519 public key in padded base64.
      pattern: '^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$'
    Signature:
      type: string
      description: An Ed25519 signature in padded base64.
      pattern: '^[A-Za-z0-9+/]{85}[AQgw]==$'
    IssuerName: { type: string, minLength: 1, maxLength: 80 }
    Alert:
      type: object
      description: >-
        `signature` covers the RFC 8785 canonical JSON of all other fields. `issuedAt < expiresAt <= issuedAt + 72 h`.
        `issuerName`, `title` and `body` contain no unpaired surrogate and no control character (Unicode category Cc)
        other than line feed.
      additionalProperties: false
      required:
        - id
        - issuerId
        - issuerName
        - title
        - body
        - severity
        - category
        - centerLat
        - centerLon
        - radiusKm
        - issuedAt
        - expiresAt
        - cancelsId
        - signature
        - keyId
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        issuerId: { $ref: '#/components/schemas/Uuid' }
        issuerName: { $ref: '#/components/schemas/IssuerName' }
        title: { type: string, minLength: 1, maxLength: 80 }
        body: { type: string, minLength: 1, maxLength: 500 }
        severity: { $ref: '#/components/schemas/Severity' }
        category: { $ref: '#/components/schemas/Category' }
        centerLat: { type: number, minimum: -90, maximum: 90 }
        centerLon: { type: number, minimum: -180, maximum: 180 }
        radiusKm: { type: number, minimum: 0.1, maximum: 200 }
        issuedAt: { $ref: '#/components/schemas/Timestamp' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        cancelsId:
          oneOf: [{ $ref: '#/components/schemas/Uuid' }, { type: 'null' }]
        signature: { $ref: '#/components/schemas/Signature' }
        keyId: { $ref: '#/components/schemas/KeyId' }
    IssuerKey:
      type: object
      description: '`authoritySignature` covers the RFC 8785 canonical JSON of all other fields.'
      additionalProperties: false
      required: [keyId, issuerId, issuerName, publicKey, revoked, authoritySignature]
      properties:
        keyId: { $ref: '#/components/schemas/KeyId' }
        issuerId: { $ref: '#/components/schemas/Uuid' }
        issuerName: { $ref: '#/components/schemas/IssuerName' }
        publicKey: { $ref: '#/components/schemas/PublicKey' }
        revoked: { type: boolean }
        authoritySignature: { $ref: '#/components/schemas/Signature' }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string, minLength: 1, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 256 }
        publicKey: { $ref: '#/components/schemas/PublicKey' }
    SignInResponse:
      type: object
      required: [token, issuerId, displayName, keyId, issuerKey]
      properties:
        token: { type: string }
        issuerId: { $ref: '#/components/schemas/Uuid' }
        displayName: { $ref: '#/components/schemas/IssuerName' }
        keyId:
          oneOf: [{ $ref: '#/components/schemas/KeyId' }, { type: 'null' }]
        issuerKey:
          oneOf: [{ $ref: '#/components/schemas/IssuerKey' }, { type: 'null' }]
    DeviceRegistration:
      type: object
      required: [deviceId, token]
      properties:
        deviceId: { type: string, minLength: 1, maxLength: 64 }
        token: { type: string, minLength: 16, maxLength: 128 }
    ErrorResponse:
      type: object
      required: [message]
      properties:
        message: { type: string }
