openapi: 3.1.0
info:
  title: Beaconline API
  version: 1.0.0
  description: Issuer sign-in, the alert feed and push registration. String lengths count Unicode code points.
servers:
  - url: /
paths:
  /auth/login:
    post:
      operationId: signIn
      tags: [auth]
      summary: Sign in and register the phone's signing key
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
        '401': { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [auth]
      summary: Invalidate the token
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: Signed out. }
  /alerts:
    get:
      operationId: listAlerts
      tags: [alerts]
      summary: Read one page of the feed
      parameters:
        - name: since
          in: query
          allowReserved: true
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: At most 500 alerts that the server received after `since`, oldest first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Alert' } }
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
        '201': { description: Stored. }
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
        '201': { description: Stored. }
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
  /devices:
    post:
      operationId: registerDevice
      tags: [push]
      summary: Register a phone's push token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRegistration' }
      responses:
        '204': { description: Registered. }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer }
  responses:
    Error:
      description: The request was refused.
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
      description: The first 16 bytes of the SHA-256 of the raw public key.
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
