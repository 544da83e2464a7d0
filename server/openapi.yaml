openapi: 3.0.3
info:
  title: Baton API
  version: 0.1.0
paths:
  /assistant/pause:
    post:
      operationId: assistant_pause_create
      description: Make every reply wait for review, in every conversation.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/readiness:
    get:
      operationId: assistant_readiness_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: day_count
        schema:
          type: integer
          maximum: 90
          minimum: 1
          default: 30
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Readiness'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/readiness/summary:
    get:
      operationId: assistant_readiness_summary_retrieve
      description: Summarize the last 100 reviews. Drafts of the fallback reply are
        not counted.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReadinessSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/resume:
    post:
      operationId: assistant_resume_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/settings:
    get:
      operationId: assistant_settings_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: assistant_settings_partial_update
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAssistantSettingsFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantSettings'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attachments:
    post:
      operationId: attachments_create
      description: |-
        Upload a photo, to be sent within 24 hours.

        It is stored upright, at most 1,600 px a side, and without metadata.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attachments/{id}:
    get:
      operationId: attachments_retrieve
      description: Download the file, or the single byte range that a `Range` header
        names.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: auth_code_create
      description: E-mail a sign-in code. The response is the same for an address
        with no account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/confirm-password:
    post:
      operationId: auth_confirm_password_create
      description: Check the caller's password without creating a session. The app
        lock falls back to it.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/password:
    post:
      operationId: auth_password_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: auth_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations:
    get:
      operationId: conversations_list
      description: List conversations by last message. `needs_reply` lists the longest
        wait first.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: customer_id
        schema:
          type: string
          format: uuid
      - in: query
        name: filter
        schema:
          enum:
          - mine
          - unassigned
          - all
          - pending_drafts
          - needs_reply
          type: string
          x-spec-enum-id: 221df0671a05e1bb
          minLength: 1
      - in: query
        name: mode
        schema:
          enum:
          - training
          - automation
          - human
          type: string
          x-spec-enum-id: de3be9837f5fe4d6
          minLength: 1
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: status
        schema:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: ff15a9edb78cc615
          minLength: 1
        description: With `filter`, defaults to open.
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedConversationList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}:
    get:
      operationId: conversations_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/assign:
    post:
      operationId: conversations_assign_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AssignRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/close:
    post:
      operationId: conversations_close_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/mode:
    post:
      operationId: conversations_mode_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChangeModeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/read:
    post:
      operationId: conversations_read_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/reopen:
    post:
      operationId: conversations_reopen_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/{id}/take-control:
    post:
      operationId: conversations_take_control_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TakeControlRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /conversations/counts:
    get:
      operationId: conversations_counts_retrieve
      description: Count the open conversations in each filter.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: mode
        schema:
          enum:
          - training
          - automation
          - human
          type: string
          x-spec-enum-id: de3be9837f5fe4d6
          minLength: 1
      tags:
      - conversations
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationCounts'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customers:
    get:
      operationId: customers_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: Part of a name, phone or e-mail.
      tags:
      - customers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCustomerList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: customers_create
      description: A phone that another customer has gets 409 `customer_exists`.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CustomerFieldsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customers/{id}:
    get:
      operationId: customers_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: customers_partial_update
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCustomerChangesRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Customer'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /customers/tags:
    get:
      operationId: customers_tags_retrieve
      description: List the organization's 200 most used tags, most used first.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - customers
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /device-tokens:
    get:
      operationId: device_tokens_list
      description: List the caller's devices on which this organization is the active
        one.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - device-tokens
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeviceTokenList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: device_tokens_create
      description: Register this session's device for notifications from all the caller's
        organizations.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterDeviceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceToken'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /device-tokens/{id}:
    delete:
      operationId: device_tokens_destroy
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - device-tokens
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /drafts:
    get:
      operationId: drafts_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: conversation_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: state
        schema:
          enum:
          - pending
          - approved
          - edited
          - rejected
          - expired
          type: string
          x-spec-enum-id: 9a744e668ad26b83
          minLength: 1
      tags:
      - drafts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDraftList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /drafts/{id}/approve:
    post:
      operationId: drafts_approve_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drafts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Draft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /drafts/{id}/edit:
    post:
      operationId: drafts_edit_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drafts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EditDraftRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Draft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /drafts/{id}/reject:
    post:
      operationId: drafts_reject_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drafts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RejectDraftRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Draft'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: events_list
      description: |-
        List the events after a sequence number, oldest first. 410 means: reload everything.

        Socket.IO emits the same objects, each under its `type`. `row` is the row as it is when
        the event is read, and null if it has been deleted.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: after
        schema:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
        description: Omit it to read only `latest_sequence`.
      tags:
      - events
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: Report whether the server reaches PostgreSQL and Redis.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /knowledge-entries:
    get:
      operationId: knowledge_entries_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - knowledge-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedKnowledgeEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: knowledge_entries_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - knowledge-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/KnowledgeEntryFieldsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KnowledgeEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /knowledge-entries/{id}:
    get:
      operationId: knowledge_entries_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - knowledge-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KnowledgeEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: knowledge_entries_partial_update
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - knowledge-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedKnowledgeEntryFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KnowledgeEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: knowledge_entries_destroy
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - knowledge-entries
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /knowledge-proposals:
    get:
      operationId: knowledge_proposals_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: state
        schema:
          enum:
          - pending
          - accepted
          - dismissed
          type: string
          x-spec-enum-id: d502add94121ad31
          minLength: 1
      tags:
      - knowledge-proposals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedKnowledgeProposalList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: knowledge_proposals_create
      description: Propose an entry from an edited or rejected draft. `answer` defaults
        to the sent text.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - knowledge-proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposeAnswerRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KnowledgeProposal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /knowledge-proposals/{id}/accept:
    post:
      operationId: knowledge_proposals_accept_create
      description: Create the entry, optionally with a rewritten title or answer.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - knowledge-proposals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProposalTextRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KnowledgeProposal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /knowledge-proposals/{id}/dismiss:
    post:
      operationId: knowledge_proposals_dismiss_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - knowledge-proposals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KnowledgeProposal'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leads:
    get:
      operationId: leads_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: customer_id
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: Part of a name, phone or e-mail.
      - in: query
        name: stage
        schema:
          enum:
          - new
          - contacted
          - qualified
          - won
          - lost
          type: string
          x-spec-enum-id: 23f0d755414918ad
          minLength: 1
      tags:
      - leads
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeadList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: leads_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewLeadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leads/{id}:
    get:
      operationId: leads_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: leads_partial_update
      description: A won or lost lead gets 409 `lead_closed`.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLeadFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: leads_destroy
      description: A won or lost lead gets 409 `lead_closed`.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leads/{id}/convert:
    post:
      operationId: leads_convert_create
      description: Link the customer who has the lead's phone, or a new one. Idempotent.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leads/{id}/reopen:
    post:
      operationId: leads_reopen_create
      description: Return a won or lost lead to its last open stage.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lead'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /leads/summary:
    get:
      operationId: leads_summary_retrieve
      description: Count the leads in each stage, and total their values.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadSummary'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /learned-examples:
    get:
      operationId: learned_examples_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: entry_id
        schema:
          type: string
          format: uuid
      - in: query
        name: kind
        schema:
          enum:
          - positive
          - negative
          - unanswerable
          type: string
          x-spec-enum-id: e6bcda40397ea3a8
          minLength: 1
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - learned-examples
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLearnedExampleList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: learned_examples_create
      description: Name the entry that answers the question of an edited or rejected
        draft.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - learned-examples
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectDraftSourceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LearnedExample'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /learned-examples/{id}:
    delete:
      operationId: learned_examples_destroy
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - learned-examples
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/memberships:
    get:
      operationId: me_memberships_retrieve
      description: List the caller's active memberships in one page, by organization
        name.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MembershipList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /members:
    get:
      operationId: members_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages:
    get:
      operationId: messages_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: after_id
        schema:
          type: string
          format: uuid
        description: The messages newer than this one, oldest first.
      - in: query
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      - in: query
        name: until_id
        schema:
          type: string
          format: uuid
        description: This message and the older ones.
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMessageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: messages_create
      description: Send a message. Repeating a request with the same `client_id` sends
        nothing more.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{id}:
    delete:
      operationId: messages_destroy
      description: Delete a message that its channel refused.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{id}/retry:
    post:
      operationId: messages_retry_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /mode-changes:
    get:
      operationId: mode_changes_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - mode-changes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedModeChangeList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notes:
    get:
      operationId: notes_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: conversation_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: customer_id
        schema:
          type: string
          format: uuid
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNoteList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: notes_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NoteFieldsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notes/{id}:
    get:
      operationId: notes_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Note'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: notes_destroy
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notes
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /review-queue:
    get:
      operationId: review_queue_list
      description: List the pending drafts that the caller may review, longest wait
        first.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - review-queue
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReviewItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /review-queue/count:
    get:
      operationId: review_queue_count_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - review-queue
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewQueueCount'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved-replies:
    get:
      operationId: saved_replies_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - saved-replies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSavedReplyList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: saved_replies_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedReplyFieldsRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReply'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /saved-replies/{id}:
    get:
      operationId: saved_replies_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReply'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: saved_replies_partial_update
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSavedReplyFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedReply'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: saved_replies_destroy
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-replies
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /search:
    get:
      operationId: search_list
      description: |-
        Find up to 50 conversations by customer name, phone or message text.

        Case, accents and phone punctuation are ignored. Two characters match the start of a word.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: q
        schema:
          type: string
          minLength: 2
          maxLength: 200
        required: true
      tags:
      - search
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks:
    get:
      operationId: tasks_list
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: assignee_id
        schema:
          type: string
          format: uuid
      - name: cursor
        in: query
        schema:
          type: string
      - in: query
        name: customer_id
        schema:
          type: string
          format: uuid
      - in: query
        name: done
        schema:
          type: boolean
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTaskList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: tasks_create
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTaskRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{id}:
    get:
      operationId: tasks_retrieve
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: tasks_partial_update
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: tasks_destroy
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /template-links:
    post:
      operationId: template_links_create
      description: Create a link to the console's template form. It allows one send
        within ten minutes.
      parameters:
      - in: header
        name: X-Organization-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - template-links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTemplateLinkRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TemplateLink'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /webchat/attachments/{id}:
    get:
      operationId: webchat_attachments_retrieve
      description: Download a file that belongs to one of the visitor's messages.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - webchat
      security:
      - visitorToken: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /webchat/messages:
    get:
      operationId: webchat_messages_list
      parameters:
      - name: cursor
        in: query
        schema:
          type: string
      - name: page_size
        in: query
        schema:
          type: integer
          minimum: 1
          maximum: 100
      tags:
      - webchat
      security:
      - visitorToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitorMessageList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: webchat_messages_create
      tags:
      - webchat
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendVisitorMessageRequest'
        required: true
      security:
      - visitorToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorMessage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /webchat/messages/{id}/receipt:
    post:
      operationId: webchat_messages_receipt_create
      description: Mark this reply and every earlier one as delivered or read.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - webchat
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitorReceiptRequest'
        required: true
      security:
      - visitorToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /webchat/profile:
    patch:
      operationId: webchat_profile_partial_update
      tags:
      - webchat
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVisitorProfileRequest'
      security:
      - visitorToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /webchat/visitors:
    post:
      operationId: webchat_visitors_create
      tags:
      - webchat
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateVisitorRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorSession'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /webchat/widgets/{widget_key}:
    get:
      operationId: webchat_widgets_retrieve
      description: Return the widget's appearance, if the requesting site is allowed
        to show it.
      parameters:
      - in: path
        name: widget_key
        schema:
          type: string
        required: true
      tags:
      - webchat
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Widget'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AssignRequest:
      type: object
      properties:
        assignee_id:
          type: string
          format: uuid
          nullable: true
      required:
      - assignee_id
    AssistantSettings:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        instructions:
          type: string
          maxLength: 2000
        fallback_reply:
          type: string
          maxLength: 4096
        reply_limit:
          type: integer
          maximum: 100
          minimum: 1
          description: Automatic replies per conversation in 24 hours.
        is_automation_paused:
          type: boolean
        model_failure:
          enum:
          - unreachable
          - refused
          - invalid_output
          - null
          type: string
          x-spec-enum-id: 237ad3f0fcfbaef0
          nullable: true
          description: Why the latest model call failed.
        model_failing_since:
          type: string
          format: date-time
          nullable: true
      required:
      - created_at
      - fallback_reply
      - id
      - instructions
      - is_automation_paused
      - model_failing_since
      - model_failure
      - org_id
      - reply_limit
      - revision
    AssistantSettingsEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - assistant:updated
          type: string
          x-spec-enum-id: ab7a44e69cbcb478
        resource:
          enum:
          - assistant_settings
          type: string
          x-spec-enum-id: c488362c8f018738
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/AssistantSettings'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        mime:
          type: string
        size_bytes:
          type: integer
        width:
          type: integer
          nullable: true
        height:
          type: integer
          nullable: true
        filename:
          type: string
          nullable: true
        duration_ms:
          type: integer
          nullable: true
      required:
      - duration_ms
      - filename
      - height
      - id
      - mime
      - size_bytes
      - width
    Calibration:
      type: object
      properties:
        threshold:
          type: number
          format: double
          nullable: true
          description: Null while only near-exact matches are sent without review.
        review_count:
          type: integer
        confident_count:
          type: integer
          description: Reviewed drafts at or over `threshold`.
        confident_approved_count:
          type: integer
      required:
      - confident_approved_count
      - confident_count
      - review_count
      - threshold
    ChangeModeRequest:
      type: object
      properties:
        mode:
          enum:
          - training
          - automation
          - human
          type: string
          x-spec-enum-id: de3be9837f5fe4d6
      required:
      - mode
    ChosenOption:
      type: object
      description: The option's title, or the form's answers, are in the message's
        `body`.
      properties:
        type:
          enum:
          - button
          - list
          - form
          type: string
          x-spec-enum-id: 18be42ffc46134cf
        description:
          type: string
      required:
      - description
      - type
    CodeSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        device_name:
          type: string
          maxLength: 100
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    ContactCard:
      type: object
      properties:
        name:
          type: string
        company:
          type: string
        phones:
          type: array
          items:
            type: string
        emails:
          type: array
          items:
            type: string
      required:
      - company
      - emails
      - name
      - phones
    Conversation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        customer_id:
          type: string
          format: uuid
        customer_name:
          type: string
        customer_phone:
          type: string
          nullable: true
        customer_wa_id:
          type: string
          nullable: true
        channel_id:
          type: string
          format: uuid
        channel_kind:
          enum:
          - whatsapp
          - web
          type: string
          x-spec-enum-id: 0c63be3185698141
        mode:
          enum:
          - training
          - automation
          - human
          type: string
          x-spec-enum-id: de3be9837f5fe4d6
        status:
          enum:
          - open
          - closed
          type: string
          x-spec-enum-id: ff15a9edb78cc615
        assignee_id:
          type: string
          format: uuid
          nullable: true
        unread_count:
          type: integer
        has_pending_draft:
          type: boolean
        handoff_reason:
          enum:
          - no_answer
          - person_requested
          - complaint
          - unreadable_media
          - repeated_answer
          - unsupported_fact
          - model_failed
          - reply_limit
          - channel_refused
          - null
          type: string
          x-spec-enum-id: 80c2b04391be4681
          nullable: true
        waiting_since:
          type: string
          format: date-time
          nullable: true
        last_customer_message_at:
          type: string
          format: date-time
          nullable: true
        last_message_at:
          type: string
          format: date-time
        last_message_preview:
          type: string
        last_message_kind:
          enum:
          - text
          - image
          - voice
          - audio
          - video
          - document
          - sticker
          - location
          - contacts
          - choice
          - order
          - template
          - number_change
          - deleted
          - unsupported
          type: string
          x-spec-enum-id: 69f70b2f702ae0bf
        last_message_author_kind:
          enum:
          - customer
          - member
          - ai
          type: string
          x-spec-enum-id: 45e4eb8bddb29549
        last_message_author_id:
          type: string
          format: uuid
          nullable: true
        last_message_duration_ms:
          type: integer
          nullable: true
        last_message_failed:
          type: boolean
        reply_window_expires_at:
          type: string
          format: date-time
          nullable: true
          description: After this time only a template can be sent. Null if the channel
            has no window.
      required:
      - assignee_id
      - channel_id
      - channel_kind
      - created_at
      - customer_id
      - customer_name
      - customer_phone
      - customer_wa_id
      - handoff_reason
      - has_pending_draft
      - id
      - last_customer_message_at
      - last_message_at
      - last_message_author_id
      - last_message_author_kind
      - last_message_duration_ms
      - last_message_failed
      - last_message_kind
      - last_message_preview
      - mode
      - org_id
      - reply_window_expires_at
      - revision
      - status
      - unread_count
      - waiting_since
    ConversationCounts:
      type: object
      properties:
        mine:
          type: integer
        unassigned:
          type: integer
        all:
          type: integer
        pending_drafts:
          type: integer
        needs_reply:
          type: integer
      required:
      - all
      - mine
      - needs_reply
      - pending_drafts
      - unassigned
    ConversationEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - conversation:new
          - conversation:updated
          - conversation:deleted
          type: string
          x-spec-enum-id: 180d9f2a8235e07e
        resource:
          enum:
          - conversations
          type: string
          x-spec-enum-id: 22e7590285c7cff3
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/Conversation'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    CorrectDraftSourceRequest:
      type: object
      properties:
        draft_id:
          type: string
          format: uuid
        entry_id:
          type: string
          format: uuid
      required:
      - draft_id
      - entry_id
    CreateVisitorRequest:
      type: object
      properties:
        widget_key:
          type: string
          minLength: 1
          maxLength: 64
        name:
          type: string
          maxLength: 200
      required:
      - widget_key
    Customer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        name:
          type: string
        phone:
          type: string
          nullable: true
        email:
          type: string
          nullable: true
        wa_id:
          type: string
          nullable: true
        wa_user_id:
          type: string
          nullable: true
        web_visitor_id:
          type: string
          nullable: true
        tags:
          type: array
          items:
            type: string
      required:
      - created_at
      - email
      - id
      - name
      - org_id
      - phone
      - revision
      - tags
      - wa_id
      - wa_user_id
      - web_visitor_id
    CustomerEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - customer:new
          - customer:updated
          - customer:deleted
          type: string
          x-spec-enum-id: fa4e92e60fbcc382
        resource:
          enum:
          - customers
          type: string
          x-spec-enum-id: 0391d3b9c03b3c09
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/Customer'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    CustomerFieldsRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          nullable: true
          description: As typed in the organization's country, or with + and a country
            code.
          maxLength: 40
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
      required:
      - name
    DayCounts:
      type: object
      properties:
        approved:
          type: integer
        edited:
          type: integer
        rejected:
          type: integer
        total:
          type: integer
        date:
          type: string
          format: date
      required:
      - approved
      - date
      - edited
      - rejected
      - total
    DeviceToken:
      type: object
      properties:
        id:
          type: string
          format: uuid
        user_id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        token:
          type: string
        platform:
          enum:
          - android
          - ios
          type: string
          x-spec-enum-id: f16174730ad20249
        language:
          type: string
        created_at:
          type: string
          format: date-time
      required:
      - created_at
      - id
      - language
      - org_id
      - platform
      - token
      - user_id
    Draft:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        conversation_id:
          type: string
          format: uuid
        body:
          type: string
        state:
          enum:
          - pending
          - approved
          - edited
          - rejected
          - expired
          type: string
          x-spec-enum-id: 9a744e668ad26b83
        sources:
          type: array
          items:
            $ref: '#/components/schemas/DraftSource'
        is_fallback:
          type: boolean
        unsupported_facts:
          type: array
          items:
            type: string
          description: Prices, numbers and links in `body` that none of its sources
            contains.
        rejection_reason:
          enum:
          - wrong_answer
          - outdated
          - wrong_tone
          - no_reply_needed
          - null
          type: string
          x-spec-enum-id: e99d9248aaf6856a
          nullable: true
        reviewed_by:
          type: string
          format: uuid
          nullable: true
        reviewed_at:
          type: string
          format: date-time
          nullable: true
      required:
      - body
      - conversation_id
      - created_at
      - id
      - is_fallback
      - org_id
      - rejection_reason
      - reviewed_at
      - reviewed_by
      - revision
      - sources
      - state
      - unsupported_facts
    DraftEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - draft:pending
          - draft:expired
          - draft:reviewed
          type: string
          x-spec-enum-id: cfa939d6539037c3
        resource:
          enum:
          - drafts
          type: string
          x-spec-enum-id: 04cda99939427394
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/Draft'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    DraftSource:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - id
      - title
    EditDraftRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - body
    EntryCounts:
      type: object
      properties:
        approved:
          type: integer
        edited:
          type: integer
        rejected:
          type: integer
        total:
          type: integer
        approval_lower_bound:
          type: number
          format: double
          description: With 95% confidence, at least this share is approved as written.
            From 0 to 1.
        verdict:
          enum:
          - too_few_reviews
          - keep_training
          - ready
          type: string
          x-spec-enum-id: 16a85164b985dd4b
        entry_id:
          type: string
          format: uuid
        title:
          type: string
      required:
      - approval_lower_bound
      - approved
      - edited
      - entry_id
      - rejected
      - title
      - total
      - verdict
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages for each invalid field.
        field_codes:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: The code of each message in `fields`.
        member_name:
          type: string
          description: In a 409, the member who acted first.
      required:
      - code
      - message
    Event:
      oneOf:
      - $ref: '#/components/schemas/AssistantSettingsEvent'
      - $ref: '#/components/schemas/ConversationEvent'
      - $ref: '#/components/schemas/CustomerEvent'
      - $ref: '#/components/schemas/DraftEvent'
      - $ref: '#/components/schemas/LeadEvent'
      - $ref: '#/components/schemas/MemberEvent'
      - $ref: '#/components/schemas/MessageEvent'
      - $ref: '#/components/schemas/ModeChangeEvent'
      - $ref: '#/components/schemas/NoteEvent'
      - $ref: '#/components/schemas/SavedReplyEvent'
      - $ref: '#/components/schemas/TaskEvent'
      discriminator:
        propertyName: resource
        mapping:
          assistant_settings: '#/components/schemas/AssistantSettingsEvent'
          conversations: '#/components/schemas/ConversationEvent'
          customers: '#/components/schemas/CustomerEvent'
          drafts: '#/components/schemas/DraftEvent'
          leads: '#/components/schemas/LeadEvent'
          members: '#/components/schemas/MemberEvent'
          messages: '#/components/schemas/MessageEvent'
          mode_changes: '#/components/schemas/ModeChangeEvent'
          notes: '#/components/schemas/NoteEvent'
          saved_replies: '#/components/schemas/SavedReplyEvent'
          tasks: '#/components/schemas/TaskEvent'
    EventPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        next:
          type: string
          nullable: true
        latest_sequence:
          type: integer
      required:
      - latest_sequence
      - next
      - results
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
      required:
      - database
      - redis
    KnowledgeEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        title:
          type: string
          maxLength: 140
        answer:
          type: string
          maxLength: 4096
        questions:
          type: array
          items:
            type: string
            maxLength: 1000
          maxItems: 500
      required:
      - answer
      - created_at
      - id
      - org_id
      - questions
      - revision
      - title
    KnowledgeEntryFieldsRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 140
        answer:
          type: string
          minLength: 1
          maxLength: 4096
        questions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 1000
          maxItems: 500
      required:
      - answer
      - questions
      - title
    KnowledgeProposal:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        draft_id:
          type: string
          format: uuid
        question:
          type: string
        title:
          type: string
        answer:
          type: string
        state:
          enum:
          - pending
          - accepted
          - dismissed
          type: string
          x-spec-enum-id: d502add94121ad31
        proposed_by:
          type: string
          format: uuid
        decided_by:
          type: string
          format: uuid
          nullable: true
        entry_id:
          type: string
          format: uuid
          nullable: true
      required:
      - answer
      - created_at
      - decided_by
      - draft_id
      - entry_id
      - id
      - org_id
      - proposed_by
      - question
      - revision
      - state
      - title
    Lead:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        name:
          type: string
        phone:
          type: string
          nullable: true
          description: E.164
        email:
          type: string
          nullable: true
        value_cents:
          type: integer
          nullable: true
        stage:
          enum:
          - new
          - contacted
          - qualified
          - won
          - lost
          type: string
          x-spec-enum-id: 23f0d755414918ad
        source:
          enum:
          - whatsapp
          - web
          - manual
          type: string
          x-spec-enum-id: f709a9def8cccd76
        owner_id:
          type: string
          format: uuid
        customer_id:
          type: string
          format: uuid
          nullable: true
        customer_name:
          type: string
          nullable: true
        closed_at:
          type: string
          format: date-time
          nullable: true
          description: When it was won or lost.
      required:
      - closed_at
      - created_at
      - customer_id
      - customer_name
      - email
      - id
      - name
      - org_id
      - owner_id
      - phone
      - revision
      - source
      - stage
      - value_cents
    LeadEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - lead:new
          - lead:updated
          - lead:deleted
          - lead:imported
          type: string
          x-spec-enum-id: edbd952a9ed65729
        resource:
          enum:
          - leads
          type: string
          x-spec-enum-id: 44aa4b10d080d80b
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/Lead'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    LeadSummary:
      type: object
      properties:
        new:
          type: integer
        contacted:
          type: integer
        qualified:
          type: integer
        won:
          type: integer
        lost:
          type: integer
        open_value_cents:
          type: integer
        won_this_month_cents:
          type: integer
          description: In the organization's time zone.
      required:
      - contacted
      - lost
      - new
      - open_value_cents
      - qualified
      - won
      - won_this_month_cents
    LearnedExample:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        draft_id:
          type: string
          format: uuid
        customer_id:
          type: string
          format: uuid
        entry_id:
          type: string
          format: uuid
          nullable: true
        entry_title:
          type: string
          nullable: true
        kind:
          enum:
          - positive
          - negative
          - unanswerable
          type: string
          x-spec-enum-id: e6bcda40397ea3a8
        text:
          type: string
      required:
      - created_at
      - customer_id
      - draft_id
      - entry_id
      - entry_title
      - id
      - kind
      - org_id
      - revision
      - text
    Location:
      type: object
      properties:
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
        name:
          type: string
        address:
          type: string
      required:
      - address
      - latitude
      - longitude
      - name
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        user_id:
          type: string
          format: uuid
        role:
          enum:
          - agent
          - supervisor
          - admin
          type: string
          x-spec-enum-id: d17b34d29bce75a7
        permissions:
          type: array
          items:
            enum:
            - review_any_draft
            - assign_anyone
            - change_mode
            - delete_any_note_or_task
            - manage_leads
            - manage_knowledge
            - pause_automation
            - manage_saved_replies
            - manage_organization
            type: string
            x-spec-enum-id: 3c7cf0918ea026fb
          readOnly: true
        display_name:
          type: string
        active:
          type: boolean
      required:
      - active
      - created_at
      - display_name
      - id
      - org_id
      - permissions
      - revision
      - role
      - user_id
    MemberEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - member:new
          - member:updated
          type: string
          x-spec-enum-id: 97b41b7bec900ede
        resource:
          enum:
          - members
          type: string
          x-spec-enum-id: a137efd41f4bf15e
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    Membership:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        user_id:
          type: string
          format: uuid
        role:
          enum:
          - agent
          - supervisor
          - admin
          type: string
          x-spec-enum-id: d17b34d29bce75a7
        permissions:
          type: array
          items:
            enum:
            - review_any_draft
            - assign_anyone
            - change_mode
            - delete_any_note_or_task
            - manage_leads
            - manage_knowledge
            - pause_automation
            - manage_saved_replies
            - manage_organization
            type: string
            x-spec-enum-id: 3c7cf0918ea026fb
          readOnly: true
        display_name:
          type: string
        active:
          type: boolean
        org_name:
          type: string
        org_country:
          type: string
        org_time_zone:
          type: string
        org_currency:
          type: string
      required:
      - active
      - created_at
      - display_name
      - id
      - org_country
      - org_currency
      - org_id
      - org_name
      - org_time_zone
      - permissions
      - revision
      - role
      - user_id
    MembershipList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        conversation_id:
          type: string
          format: uuid
        direction:
          enum:
          - inbound
          - outbound
          type: string
          x-spec-enum-id: a4b02dee00694c27
        author_kind:
          enum:
          - customer
          - member
          - ai
          type: string
          x-spec-enum-id: 45e4eb8bddb29549
        author_id:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - text
          - image
          - voice
          - audio
          - video
          - document
          - sticker
          - location
          - contacts
          - choice
          - order
          - template
          - number_change
          - deleted
          - unsupported
          type: string
          x-spec-enum-id: 69f70b2f702ae0bf
        body:
          type: string
          description: The text, the caption, or `content` as plain text.
        content:
          $ref: '#/components/schemas/MessageContent'
        quoted_message:
          allOf:
          - $ref: '#/components/schemas/QuotedMessage'
          nullable: true
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/Reaction'
        edited_at:
          type: string
          format: date-time
          nullable: true
        media_state:
          enum:
          - pending
          - ready
          - failed
          - null
          type: string
          x-spec-enum-id: 342c752786d558ec
          nullable: true
          description: Null unless the file needs a download.
        attachment_id:
          type: string
          format: uuid
          nullable: true
        attachment:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
        draft_id:
          type: string
          format: uuid
          nullable: true
        reviewed_by:
          type: string
          format: uuid
          nullable: true
        client_id:
          type: string
          nullable: true
        external_id:
          type: string
          nullable: true
        status:
          enum:
          - queued
          - sent
          - delivered
          - read
          - failed
          type: string
          x-spec-enum-id: 2d774aae9f11ebd3
        failure_reason:
          enum:
          - outcome_unknown
          - channel_unavailable
          - rate_limited
          - window_closed
          - credentials_invalid
          - account_restricted
          - billing_required
          - number_not_registered
          - recipient_unreachable
          - recipient_blocked
          - recipient_not_allowed
          - phone_required
          - marketing_withheld
          - marketing_opted_out
          - media_refused
          - template_values_invalid
          - template_unavailable
          - message_refused
          - null
          type: string
          x-spec-enum-id: 5da6c1dd44769f40
          nullable: true
        failure_detail:
          type: string
          nullable: true
          description: The provider's own code and explanation, in English.
      required:
      - attachment
      - attachment_id
      - author_id
      - author_kind
      - body
      - client_id
      - content
      - conversation_id
      - created_at
      - direction
      - draft_id
      - edited_at
      - external_id
      - failure_detail
      - failure_reason
      - id
      - kind
      - media_state
      - org_id
      - quoted_message
      - reactions
      - reviewed_by
      - revision
      - status
    MessageContent:
      type: object
      description: A message has the key that its `kind` names, if there is one. Absent
        text is empty.
      properties:
        location:
          $ref: '#/components/schemas/Location'
        contacts:
          type: array
          items:
            $ref: '#/components/schemas/ContactCard'
        choice:
          $ref: '#/components/schemas/ChosenOption'
        order:
          $ref: '#/components/schemas/Order'
        template:
          $ref: '#/components/schemas/SentTemplate'
        number_change:
          $ref: '#/components/schemas/NumberChange'
        unsupported:
          $ref: '#/components/schemas/UnsupportedContent'
        filename:
          type: string
          description: Known before the download ends.
        referral:
          allOf:
          - $ref: '#/components/schemas/Referral'
          description: The ad that the chat came from.
        product_id:
          type: string
          description: The product asked about.
        is_forwarded:
          type: boolean
        is_from_business_app:
          type: boolean
          description: Sent from the WhatsApp Business app, so `author_id` is null.
    MessageEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - message:new
          - message:status
          - message:updated
          - message:deleted
          type: string
          x-spec-enum-id: 2f68a5674765592d
        resource:
          enum:
          - messages
          type: string
          x-spec-enum-id: 50767ac571250fdb
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    ModeChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        conversation_id:
          type: string
          format: uuid
        from_mode:
          enum:
          - training
          - automation
          - human
          type: string
          x-spec-enum-id: de3be9837f5fe4d6
        to_mode:
          enum:
          - training
          - automation
          - human
          type: string
          x-spec-enum-id: de3be9837f5fe4d6
        by_member:
          type: string
          format: uuid
          nullable: true
        reason:
          enum:
          - take_control
          - manual
          - no_answer
          - person_requested
          - complaint
          - unreadable_media
          - repeated_answer
          - unsupported_fact
          - model_failed
          - reply_limit
          - channel_refused
          type: string
          x-spec-enum-id: d916d030dd4f45f8
        at:
          type: string
          format: date-time
      required:
      - at
      - by_member
      - conversation_id
      - created_at
      - from_mode
      - id
      - org_id
      - reason
      - revision
      - to_mode
    ModeChangeEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - mode:changed
          type: string
          x-spec-enum-id: e6566d72ec6b7f81
        resource:
          enum:
          - mode_changes
          type: string
          x-spec-enum-id: 18e3e2d970fd2cda
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/ModeChange'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    NewLeadRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          nullable: true
          description: As typed in the organization's country, or with + and a country
            code.
          maxLength: 40
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        source:
          enum:
          - whatsapp
          - web
          - manual
          type: string
          x-spec-enum-id: f709a9def8cccd76
        stage:
          enum:
          - new
          - contacted
          - qualified
          - won
          - lost
          type: string
          x-spec-enum-id: 23f0d755414918ad
        value_cents:
          type: integer
          maximum: 99999999999999
          minimum: 0
          format: int64
          nullable: true
        value:
          type: string
          description: An amount as typed in the organization's country, in place
            of `value_cents`.
          maxLength: 40
        owner_id:
          type: string
          format: uuid
          description: Defaults to the caller.
        customer_id:
          type: string
          format: uuid
          nullable: true
        client_id:
          type: string
          format: uuid
          description: A request that repeats it returns the row of the first.
      required:
      - name
    NewTaskRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 140
        due_at:
          type: string
          format: date-time
          nullable: true
        assignee_id:
          type: string
          format: uuid
          description: Defaults to the caller.
        customer_id:
          type: string
          format: uuid
          nullable: true
        done:
          type: boolean
        client_id:
          type: string
          format: uuid
          description: A request that repeats it returns the row of the first.
        lead_id:
          type: string
          format: uuid
          description: The lead that the task concerns. Ignored if it no longer exists.
      required:
      - title
    NewTemplateLinkRequest:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
        customer_id:
          type: string
          format: uuid
        lead_id:
          type: string
          format: uuid
    Note:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        customer_id:
          type: string
          format: uuid
        conversation_id:
          type: string
          format: uuid
          nullable: true
        author_id:
          type: string
          format: uuid
        body:
          type: string
      required:
      - author_id
      - body
      - conversation_id
      - created_at
      - customer_id
      - id
      - org_id
      - revision
    NoteEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - note:new
          - note:updated
          - note:deleted
          type: string
          x-spec-enum-id: 786e753e70e59783
        resource:
          enum:
          - notes
          type: string
          x-spec-enum-id: e8ee07b5605b5371
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/Note'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    NoteFieldsRequest:
      type: object
      properties:
        client_id:
          type: string
          format: uuid
          description: A request that repeats it returns the row of the first.
        customer_id:
          type: string
          format: uuid
        conversation_id:
          type: string
          format: uuid
          nullable: true
        body:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - body
      - customer_id
    Notification:
      type: object
      properties:
        subject_id:
          type: string
          format: uuid
          description: Replaces any notification with the same value.
        org_id:
          type: string
          format: uuid
        sequence:
          type: integer
        kind:
          enum:
          - message
          - draft
          - handoff
          - assignment
          - task_due
          type: string
          x-spec-enum-id: a27f563792c3b2df
        conversation_id:
          type: string
          format: uuid
          nullable: true
        channel_kind:
          enum:
          - whatsapp
          - web
          - null
          type: string
          x-spec-enum-id: 0c63be3185698141
          nullable: true
        customer_name:
          type: string
          nullable: true
        text:
          type: string
        is_silent:
          type: boolean
        created_at:
          type: string
          format: date-time
      required:
      - channel_kind
      - conversation_id
      - created_at
      - customer_name
      - is_silent
      - kind
      - org_id
      - sequence
      - subject_id
      - text
    NumberChange:
      type: object
      properties:
        previous_phone:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
      required:
      - phone
      - previous_phone
    Order:
      type: object
      properties:
        note:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/OrderItem'
      required:
      - items
      - note
    OrderItem:
      type: object
      properties:
        product_id:
          type: string
          description: WhatsApp sends no product name.
        quantity:
          type: integer
        unit_price:
          type: number
          format: double
          description: In major units of `currency`.
        currency:
          type: string
      required:
      - currency
      - product_id
      - quantity
      - unit_price
    PaginatedConversationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        next:
          type: string
          nullable: true
    PaginatedCustomerList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Customer'
        next:
          type: string
          nullable: true
    PaginatedDeviceTokenList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeviceToken'
        next:
          type: string
          nullable: true
    PaginatedDraftList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Draft'
        next:
          type: string
          nullable: true
    PaginatedKnowledgeEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/KnowledgeEntry'
        next:
          type: string
          nullable: true
    PaginatedKnowledgeProposalList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/KnowledgeProposal'
        next:
          type: string
          nullable: true
    PaginatedLeadList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lead'
        next:
          type: string
          nullable: true
    PaginatedLearnedExampleList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LearnedExample'
        next:
          type: string
          nullable: true
    PaginatedMemberList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type: string
          nullable: true
    PaginatedMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        next:
          type: string
          nullable: true
    PaginatedModeChangeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ModeChange'
        next:
          type: string
          nullable: true
    PaginatedNoteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        next:
          type: string
          nullable: true
    PaginatedReviewItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReviewItem'
        next:
          type: string
          nullable: true
    PaginatedSavedReplyList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedReply'
        next:
          type: string
          nullable: true
    PaginatedTaskList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        next:
          type: string
          nullable: true
    PaginatedVisitorMessageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VisitorMessage'
        next:
          type: string
          nullable: true
    PasswordRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - password
    PasswordSignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        device_name:
          type: string
          maxLength: 100
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - email
      - password
    PatchedAssistantSettingsFieldsRequest:
      type: object
      properties:
        instructions:
          type: string
          maxLength: 2000
        fallback_reply:
          type: string
          minLength: 1
          maxLength: 4096
        reply_limit:
          type: integer
          maximum: 100
          minimum: 1
          description: Automatic replies per conversation in 24 hours.
    PatchedCustomerChangesRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 200
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          description: Replaces every tag, including any that a colleague just added.
          maxItems: 20
        added_tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          description: Appended after `removed_tags` are removed.
          maxItems: 20
        removed_tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          description: Matched in any case.
          maxItems: 20
    PatchedKnowledgeEntryFieldsRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 140
        answer:
          type: string
          minLength: 1
          maxLength: 4096
        questions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 1000
          maxItems: 500
    PatchedLeadFieldsRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        phone:
          type: string
          nullable: true
          description: As typed in the organization's country, or with + and a country
            code.
          maxLength: 40
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        source:
          enum:
          - whatsapp
          - web
          - manual
          type: string
          x-spec-enum-id: f709a9def8cccd76
        stage:
          enum:
          - new
          - contacted
          - qualified
          - won
          - lost
          type: string
          x-spec-enum-id: 23f0d755414918ad
        value_cents:
          type: integer
          maximum: 99999999999999
          minimum: 0
          format: int64
          nullable: true
        value:
          type: string
          description: An amount as typed in the organization's country, in place
            of `value_cents`.
          maxLength: 40
        owner_id:
          type: string
          format: uuid
          description: Defaults to the caller.
        customer_id:
          type: string
          format: uuid
          nullable: true
    PatchedSavedReplyFieldsRequest:
      type: object
      properties:
        shortcut:
          type: string
          minLength: 1
          maxLength: 40
          pattern: ^[^\s/]+$
        body:
          type: string
          minLength: 1
          description: The app replaces {name} and {first_name} with the customer's.
          maxLength: 4096
    PatchedTaskFieldsRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 140
        due_at:
          type: string
          format: date-time
          nullable: true
        assignee_id:
          type: string
          format: uuid
          description: Defaults to the caller.
        customer_id:
          type: string
          format: uuid
          nullable: true
        done:
          type: boolean
    PatchedVisitorProfileRequest:
      type: object
      description: A blank value clears its field.
      properties:
        name:
          type: string
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
        phone:
          type: string
          maxLength: 40
    PhotoUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
          description: A JPEG of at most 5 MB.
      required:
      - file
    ProposalTextRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 140
        answer:
          type: string
          minLength: 1
          maxLength: 4096
    ProposeAnswerRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 140
        answer:
          type: string
          minLength: 1
          maxLength: 4096
        draft_id:
          type: string
          format: uuid
      required:
      - draft_id
    QuotedMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author_kind:
          enum:
          - customer
          - member
          - ai
          type: string
          x-spec-enum-id: 45e4eb8bddb29549
        author_id:
          type: string
          format: uuid
          nullable: true
        kind:
          enum:
          - text
          - image
          - voice
          - audio
          - video
          - document
          - sticker
          - location
          - contacts
          - choice
          - order
          - template
          - number_change
          - deleted
          - unsupported
          type: string
          x-spec-enum-id: 69f70b2f702ae0bf
        preview:
          type: string
      required:
      - author_id
      - author_kind
      - id
      - kind
      - preview
    Reaction:
      type: object
      properties:
        direction:
          enum:
          - inbound
          - outbound
          type: string
          x-spec-enum-id: a4b02dee00694c27
          description: '`inbound` is the customer''s.'
        emoji:
          type: string
      required:
      - direction
      - emoji
    Readiness:
      type: object
      properties:
        recent:
          $ref: '#/components/schemas/ReadinessSummary'
        days:
          type: array
          items:
            $ref: '#/components/schemas/DayCounts'
          description: Every day of the period, oldest first.
        entries:
          type: array
          items:
            $ref: '#/components/schemas/EntryCounts'
          description: Most reviewed first.
        rejection_reasons:
          type: array
          items:
            $ref: '#/components/schemas/RejectionCount'
        unanswered_questions:
          type: array
          items:
            $ref: '#/components/schemas/UnansweredQuestion'
        calibration:
          $ref: '#/components/schemas/Calibration'
      required:
      - calibration
      - days
      - entries
      - recent
      - rejection_reasons
      - unanswered_questions
    ReadinessSummary:
      type: object
      properties:
        approved:
          type: integer
        edited:
          type: integer
        rejected:
          type: integer
        total:
          type: integer
        approval_lower_bound:
          type: number
          format: double
          description: With 95% confidence, at least this share is approved as written.
            From 0 to 1.
        verdict:
          enum:
          - too_few_reviews
          - keep_training
          - ready
          type: string
          x-spec-enum-id: 16a85164b985dd4b
      required:
      - approval_lower_bound
      - approved
      - edited
      - rejected
      - total
      - verdict
    Referral:
      type: object
      properties:
        type:
          enum:
          - ad
          - post
          type: string
          x-spec-enum-id: 3669539a467e7bd2
        headline:
          type: string
        body:
          type: string
        url:
          type: string
          nullable: true
          description: Always http or https.
      required:
      - body
      - headline
      - type
      - url
    RegisterDeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          description: The APNs device token on iOS, and a random identifier on Android.
          maxLength: 512
        platform:
          enum:
          - android
          - ios
          type: string
          x-spec-enum-id: f16174730ad20249
        language:
          type: string
          minLength: 1
          default: en
          description: The BCP 47 language of relayed notifications.
          maxLength: 16
          pattern: ^[a-z]{2,3}(-[A-Za-z0-9]+)*$
      required:
      - platform
      - token
    RejectDraftRequest:
      type: object
      properties:
        reason:
          enum:
          - wrong_answer
          - outdated
          - wrong_tone
          - no_reply_needed
          - null
          type: string
          x-spec-enum-id: e99d9248aaf6856a
          nullable: true
    RejectionCount:
      type: object
      properties:
        reason:
          enum:
          - wrong_answer
          - outdated
          - wrong_tone
          - no_reply_needed
          - null
          type: string
          x-spec-enum-id: e99d9248aaf6856a
          nullable: true
        count:
          type: integer
      required:
      - count
      - reason
    ReviewItem:
      type: object
      properties:
        draft:
          $ref: '#/components/schemas/Draft'
        conversation:
          $ref: '#/components/schemas/Conversation'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
          description: The customer's last unanswered messages, newest first.
      required:
      - conversation
      - draft
      - messages
    ReviewQueueCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    SavedReply:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        shortcut:
          type: string
          maxLength: 40
          pattern: ^[^\s/]+$
        body:
          type: string
          description: The app replaces {name} and {first_name} with the customer's.
          maxLength: 4096
      required:
      - body
      - created_at
      - id
      - org_id
      - revision
      - shortcut
    SavedReplyEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - saved_reply:new
          - saved_reply:updated
          - saved_reply:deleted
          type: string
          x-spec-enum-id: 82881211976efd41
        resource:
          enum:
          - saved_replies
          type: string
          x-spec-enum-id: fe263e202b729bb6
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/SavedReply'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    SavedReplyFieldsRequest:
      type: object
      properties:
        shortcut:
          type: string
          minLength: 1
          maxLength: 40
          pattern: ^[^\s/]+$
        body:
          type: string
          minLength: 1
          description: The app replaces {name} and {first_name} with the customer's.
          maxLength: 4096
      required:
      - body
      - shortcut
    SearchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
        next:
          type: string
          nullable: true
          description: 'Always null: there is one page.'
      required:
      - next
      - results
    SearchResult:
      type: object
      properties:
        conversation:
          $ref: '#/components/schemas/Conversation'
        is_customer_match:
          type: boolean
          description: The name or the phone matched.
        message_id:
          type: string
          format: uuid
          nullable: true
          description: The newest message that matched.
        message_created_at:
          type: string
          format: date-time
          nullable: true
        snippet:
          type: string
          nullable: true
      required:
      - conversation
      - is_customer_match
      - message_created_at
      - message_id
      - snippet
    SendMessageRequest:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
        client_id:
          type: string
          minLength: 1
          maxLength: 64
        body:
          type: string
          maxLength: 4096
        attachment_id:
          type: string
          format: uuid
          nullable: true
      required:
      - client_id
      - conversation_id
    SendVisitorMessageRequest:
      type: object
      properties:
        client_id:
          type: string
          minLength: 1
          maxLength: 64
        body:
          type: string
          minLength: 1
          maxLength: 4096
      required:
      - body
      - client_id
    SentTemplate:
      type: object
      properties:
        name:
          type: string
        language:
          type: string
        buttons:
          type: array
          items:
            type: string
      required:
      - buttons
      - language
      - name
    Session:
      type: object
      properties:
        token:
          type: string
        user_id:
          type: string
          format: uuid
        email:
          type: string
      required:
      - email
      - token
      - user_id
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Subscription:
      type: object
      properties:
        cursors:
          type: object
          additionalProperties:
            type: integer
          description: For each of the user's organizations, the sequence after which
            delivery starts.
      required:
      - cursors
    TagList:
      type: object
      properties:
        tags:
          type: array
          items:
            type: string
      required:
      - tags
    TakeControlRequest:
      type: object
      properties:
        from_member_id:
          type: string
          format: uuid
          nullable: true
          description: The colleague whose control to take.
    Task:
      type: object
      properties:
        id:
          type: string
          format: uuid
        org_id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        customer_id:
          type: string
          format: uuid
          nullable: true
        customer_name:
          type: string
          nullable: true
        title:
          type: string
        due_at:
          type: string
          format: date-time
          nullable: true
        assignee_id:
          type: string
          format: uuid
        done:
          type: boolean
        created_by:
          type: string
          format: uuid
      required:
      - assignee_id
      - created_at
      - created_by
      - customer_id
      - customer_name
      - done
      - due_at
      - id
      - org_id
      - revision
      - title
    TaskEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - task:new
          - task:updated
          - task:deleted
          type: string
          x-spec-enum-id: a75b61c8331702fe
        resource:
          enum:
          - tasks
          type: string
          x-spec-enum-id: 600f2df2a062d88d
        row_id:
          type: string
          format: uuid
        row:
          allOf:
          - $ref: '#/components/schemas/Task'
          nullable: true
      required:
      - resource
      - row
      - row_id
      - sequence
      - type
    TemplateLink:
      type: object
      properties:
        url:
          type: string
          format: uri
      required:
      - url
    ThreadViewers:
      type: object
      properties:
        conversation_id:
          type: string
          format: uuid
        member_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - conversation_id
      - member_ids
    UnansweredQuestion:
      type: object
      properties:
        question:
          type: string
        conversation_count:
          type: integer
        last_asked_at:
          type: string
          format: date-time
      required:
      - conversation_count
      - last_asked_at
      - question
    UnsupportedContent:
      type: object
      properties:
        type:
          type: string
          description: The channel's name for it, such as `poll_creation`.
      required:
      - type
    VisitorMessage:
      type: object
      description: The part of a message that its visitor may read.
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
        created_at:
          type: string
          format: date-time
        direction:
          enum:
          - inbound
          - outbound
          type: string
          x-spec-enum-id: a4b02dee00694c27
        author_kind:
          enum:
          - customer
          - member
          - ai
          type: string
          x-spec-enum-id: 45e4eb8bddb29549
        body:
          type: string
        client_id:
          type: string
          nullable: true
        status:
          enum:
          - queued
          - sent
          - delivered
          - read
          - failed
          type: string
          x-spec-enum-id: 2d774aae9f11ebd3
        attachment:
          allOf:
          - $ref: '#/components/schemas/Attachment'
          nullable: true
        is_automatic:
          type: boolean
          description: Whether the AI sent the message without a member's review.
          readOnly: true
      required:
      - attachment
      - author_kind
      - body
      - client_id
      - created_at
      - direction
      - id
      - is_automatic
      - revision
      - status
    VisitorReceiptRequest:
      type: object
      properties:
        status:
          enum:
          - delivered
          - read
          type: string
          x-spec-enum-id: df29e7f53bfc8253
      required:
      - status
    VisitorSession:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    Widget:
      type: object
      properties:
        key:
          type: string
        organization_name:
          type: string
        greeting:
          type: string
          description: Blank for the default.
        color:
          type: string
          description: '#rrggbb, or blank.'
      required:
      - color
      - greeting
      - key
      - organization_name
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
    visitorToken:
      type: http
      scheme: bearer
