// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the account, its VIP entitlement and its storage use. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /**
         * Delete the account and all its data.
         * @description From then on, each of its tokens gets 401 with the code `account_deleted`.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/library": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a paper from a PDF, and render its pages and previews. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": components["schemas"]["LibraryUpload"];
                };
            };
            responses: {
                /** @description Successful response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["LibraryPaper"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admin/library/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a paper. Users keep the copies that they downloaded. */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/guest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a guest token, which can submit erase jobs without an account. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["GuestSession"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send a sign-in code.
         * @description The response is the same whether or not the recipient has an account.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["CodeRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CodeDelivery"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the request's token. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a code for a session token. The first sign-in creates the account. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["CodeVerification"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["UserSession"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/apple-notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receive an App Store Server Notification, version 2.
         * @description It only triggers a status request, so duplicates and their order have no effect.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["AppStoreNotification"];
                };
            };
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify a purchase with its store and update the entitlement.
         * @description Repeating a receipt is safe. An expired or refunded purchase succeeds and grants nothing.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PurchaseReceipt"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Check the account's subscriptions with their stores, unless that happened recently.
         * @description If a store is unavailable, the last known entitlement is returned.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the API and its database respond. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Health"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Submit a page.
         * @description Repeating an Idempotency-Key returns the first job. `ocrWord` needs VIP.
         */
        post: {
            parameters: {
                query?: never;
                header: {
                    "Idempotency-Key": string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": components["schemas"]["JobSubmission"];
                };
            };
            responses: {
                /** @description Successful response */
                202: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ProcessingJob"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a job's state. A job that has expired or belongs to someone else gets 404. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ProcessingJob"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the papers that match every given filter, newest first. */
        get: {
            parameters: {
                query?: {
                    subject?: components["schemas"]["Subject"] | null;
                    edition?: string | null;
                    grade?: number | null;
                    term?: components["schemas"]["Term"] | null;
                    cursor?: string | null;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["LibraryListing"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library/editions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the textbook editions that have papers. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["LibraryEditions"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one paper. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["LibraryPaper"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library/{id}/pages/{index}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a page at full size. `index` starts at 0. Needs VIP. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    index: number;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The page */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": Blob;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library/{id}/paper.pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the uploaded PDF. Needs VIP. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The PDF */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/pdf": Blob;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library/{id}/preview.jpg": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a legible image of the first page. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The preview */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": Blob;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/library/{id}/thumbnail.jpg": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a small image of the first page. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The thumbnail */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": Blob;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/objects/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a job's result by its key, or a synced image by its hash. */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    key: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The object */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/octet-stream": Blob;
                        "image/jpeg": Blob;
                        "image/png": Blob;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        /**
         * Upload a synced image.
         * @description `key` is the lower-case hexadecimal SHA-256 of the body. Repeating an upload is safe.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    key: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/octet-stream": Blob;
                };
            };
            responses: {
                /** @description Successful response */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the rows that changed after `since`, oldest change first, at most 500 a page. */
        get: {
            parameters: {
                query?: {
                    since?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PullResponse"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        /**
         * Push at most 500 rows and 16 MB, atomically.
         * @description The response holds the server's version of each row that was not stored as sent, because it
         *     lost to another version, had a future `updatedAt` or was purged. Repeating a push is safe.
         *
         *     A push that would take the account's rows past `rowLimitBytes` gets 413 `row_limit_exceeded`.
         *     Deletions are still accepted in a push of their own.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PushRequest"];
                };
            };
            responses: {
                /** @description Successful response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PushResponse"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/word/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Write at most 40 layout documents as one .docx. Needs VIP. Nothing is stored. */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["WordExportRequest"];
                };
            };
            responses: {
                /** @description The Word document */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/vnd.openxmlformats-officedocument.wordprocessingml.document": Blob;
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Account */
        Account: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Email */
            email: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Intrial */
            inTrial: boolean;
            /** Phone */
            phone: string | null;
            /** Rowlimitbytes */
            rowLimitBytes: number;
            /** Storagelimitbytes */
            storageLimitBytes: number;
            /** Storageusedbytes */
            storageUsedBytes: number;
            vipPlan: components["schemas"]["VipPlan"] | null;
            /** Vipuntil */
            vipUntil: string | null;
        };
        /** AppStoreNotification */
        AppStoreNotification: {
            /** Signedpayload */
            signedPayload: string;
        };
        /** AttemptRow */
        AttemptRow: {
            /**
             * At
             * Format: date-time
             */
            at: string;
            /** Correct */
            correct: boolean;
            /** Deleted */
            deleted: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Mistakeid
             * Format: uuid
             */
            mistakeId: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * Channel
         * @enum {string}
         */
        Channel: "phone" | "email";
        /** CodeDelivery */
        CodeDelivery: {
            /** Expiresinseconds */
            expiresInSeconds: number;
            /**
             * Recipient
             * @description The normalised number or address.
             */
            recipient: string;
            /** Resendafterseconds */
            resendAfterSeconds: number;
        };
        /** CodeRequest */
        CodeRequest: {
            channel: components["schemas"]["Channel"];
            /** @default en */
            language?: components["schemas"]["Language"];
            /**
             * Recipient
             * @description As typed. A number without a country code is taken as +86.
             */
            recipient: string;
        };
        /** CodeVerification */
        CodeVerification: {
            channel: components["schemas"]["Channel"];
            /** Code */
            code: string;
            /**
             * Recipient
             * @description As typed. A number without a country code is taken as +86.
             */
            recipient: string;
        };
        /** Column */
        Column: {
            /** Blocks */
            blocks: (components["schemas"]["Paragraph"] | components["schemas"]["Table"] | components["schemas"]["Figure"])[];
            /**
             * Gapafter
             * @default 0
             */
            gapAfter?: number;
            /** Width */
            width: number;
        };
        /**
         * Decoration
         * @description A picture at a fixed position behind the text: a logo, a frame or a binding margin.
         */
        Decoration: {
            /** Left */
            left: number;
            picture: components["schemas"]["Picture"];
            /** Top */
            top: number;
        };
        /**
         * ErrorCode
         * @description Released apps map these values to text, so a value is never renamed.
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "not_found" | "method_not_allowed" | "request_too_large" | "rate_limited" | "internal_error" | "service_unavailable" | "unauthorized" | "account_deleted" | "account_required" | "vip_required" | "invalid_recipient" | "invalid_code" | "delivery_failed" | "image_too_large" | "image_dimensions_too_large" | "image_truncated" | "image_unsupported" | "hash_mismatch" | "storage_limit_exceeded" | "row_limit_exceeded" | "missing_objects" | "invalid_receipt" | "purchase_of_other_account" | "store_unavailable" | "pdf_corrupt" | "pdf_encrypted" | "pdf_too_large" | "pdf_too_many_pages";
        /** ErrorResponse */
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /**
             * Message
             * @description For developers. The app shows its own text for `code`.
             */
            message: string;
            /**
             * Missinghashes
             * @description Set for `missing_objects`.
             * @default null
             */
            missingHashes?: string[] | null;
            /**
             * Retryafterseconds
             * @description Set for `rate_limited`.
             * @default null
             */
            retryAfterSeconds?: number | null;
        };
        /**
         * Figure
         * @description A picture beside or behind the text. It takes no height and moves with the next block.
         */
        Figure: {
            /**
             * Kind
             * @default figure
             * @constant
             */
            kind?: "figure";
            /**
             * Left
             * @description Distance from the column's left edge.
             */
            left: number;
            picture: components["schemas"]["Picture"];
            /**
             * Top
             * @description Distance from the bottom of the previous block.
             */
            top: number;
        };
        /** FolderRow */
        FolderRow: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deleted */
            deleted: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            subject: components["schemas"]["Subject"] | null;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** GuestSession */
        GuestSession: {
            /** Token */
            token: string;
        };
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /**
         * JobErrorCode
         * @enum {string}
         */
        JobErrorCode: "timeout" | "processing_failed" | "no_text";
        /**
         * JobKind
         * @enum {string}
         */
        JobKind: "erase" | "ocrWord";
        /**
         * JobState
         * @enum {string}
         */
        JobState: "queued" | "running" | "done" | "failed";
        /** JobSubmission */
        JobSubmission: {
            /**
             * Erasehandwriting
             * @description For `ocrWord`: erase before recognition.
             * @default false
             */
            eraseHandwriting?: boolean;
            /**
             * Image
             * Format: binary
             * @description A JPEG or PNG of at most 4 MB and 3000 px.
             */
            image: Blob;
            kind: components["schemas"]["JobKind"];
        };
        /**
         * Language
         * @enum {string}
         */
        Language: "en" | "zh";
        /**
         * LayoutDocument
         * @description One page.
         */
        LayoutDocument: {
            /** Bodyfontsize */
            bodyFontSize: number;
            /**
             * Decorations
             * @default []
             */
            decorations?: components["schemas"]["Decoration"][];
            /**
             * Footer
             * @default []
             */
            footer?: components["schemas"]["Paragraph"][];
            /**
             * Header
             * @default []
             */
            header?: components["schemas"]["Paragraph"][];
            /** Height */
            height: number;
            margins: components["schemas"]["Margins"];
            /** Sections */
            sections: components["schemas"]["Section"][];
            /** Width */
            width: number;
        };
        /** LayoutRow */
        LayoutRow: {
            /** Deleted */
            deleted: boolean;
            /**
             * Document
             * @description Not interpreted by sync. At most 1 MB.
             */
            document: {
                [key: string]: unknown;
            };
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Originalhash */
            originalHash: string;
            /**
             * Pageid
             * Format: uuid
             */
            pageId: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** LibraryEditions */
        LibraryEditions: {
            /** Editions */
            editions: string[];
        };
        /** LibraryListing */
        LibraryListing: {
            /** Nextcursor */
            nextCursor: string | null;
            /** Papers */
            papers: components["schemas"]["LibraryPaper"][];
            /**
             * Totalcount
             * @description The number of papers that match the filters.
             */
            totalCount: number;
        };
        /** LibraryPageSize */
        LibraryPageSize: {
            /** Height */
            height: number;
            /** Width */
            width: number;
        };
        /** LibraryPaper */
        LibraryPaper: {
            /** Edition */
            edition: string;
            /**
             * Filekey
             * @description The PDF's path from the API's root. Needs VIP.
             */
            fileKey: string;
            /** Grade */
            grade: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Pagecount */
            pageCount: number;
            /** Pagesizes */
            pageSizes: components["schemas"]["LibraryPageSize"][];
            /**
             * Previewurl
             * @description A path from the API's root. Needs no token.
             */
            previewUrl: string;
            subject: components["schemas"]["Subject"];
            term: components["schemas"]["Term"];
            /**
             * Thumbnailurl
             * @description A path from the API's root. Needs no token.
             */
            thumbnailUrl: string;
            /** Title */
            title: string;
        };
        /** LibraryUpload */
        LibraryUpload: {
            /** Edition */
            edition: string;
            /**
             * File
             * Format: binary
             * @description A PDF of at most 50 MB and 40 pages.
             */
            file: Blob;
            /** Grade */
            grade: number;
            subject: components["schemas"]["Subject"];
            term: components["schemas"]["Term"];
            /** Title */
            title: string;
        };
        /** Margins */
        Margins: {
            /** Bottom */
            bottom: number;
            /**
             * Footer
             * @description Distance from the page's bottom edge to the footer.
             */
            footer: number;
            /**
             * Header
             * @description Distance from the page's top edge to the header.
             */
            header: number;
            /** Left */
            left: number;
            /** Right */
            right: number;
            /** Top */
            top: number;
        };
        /** MistakeRow */
        MistakeRow: {
            /** Answertext */
            answerText: string | null;
            /** Blankhash */
            blankHash: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            cropRect: components["schemas"]["Rectangle"];
            /** Deleted */
            deleted: boolean;
            /** Height */
            height: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Note */
            note: string | null;
            /** Originalhash */
            originalHash: string;
            /** Sourcepageid */
            sourcePageId: string | null;
            subject: components["schemas"]["Subject"];
            /** Tagids */
            tagIds: string[];
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Width */
            width: number;
        };
        /** PageRow */
        PageRow: {
            /** Deleted */
            deleted: boolean;
            /** Height */
            height: number;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Index */
            index: number;
            /** Originalhash */
            originalHash: string;
            /**
             * Paperid
             * Format: uuid
             */
            paperId: string;
            /** Processedhash */
            processedHash: string | null;
            /** Spots */
            spots: components["schemas"]["Rectangle"][];
            /**
             * Status
             * @enum {string}
             */
            status: "pending" | "processing" | "done" | "failed";
            /** Thumbnailhash */
            thumbnailHash: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Width */
            width: number;
        };
        /** PaperRow */
        PaperRow: {
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Deleted */
            deleted: boolean;
            /** Folderid */
            folderId: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Librarypaperid */
            libraryPaperId: string | null;
            /**
             * Mode
             * @enum {string}
             */
            mode: "erase" | "notes" | "download" | "word";
            /** Pagecount */
            pageCount: number;
            subject: components["schemas"]["Subject"];
            /** Title */
            title: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** Paragraph */
        Paragraph: {
            /**
             * Alignment
             * @default left
             * @enum {string}
             */
            alignment?: "left" | "center" | "right" | "justify";
            /**
             * Characterspacing
             * @default 0
             */
            characterSpacing?: number;
            /**
             * Firstlineindent
             * @description Negative for a hanging indent.
             * @default 0
             */
            firstLineIndent?: number;
            /** Fontsize */
            fontSize: number;
            /**
             * Headinglevel
             * @default null
             */
            headingLevel?: number | null;
            /** Id */
            id?: string;
            /**
             * Kind
             * @default paragraph
             * @constant
             */
            kind?: "paragraph";
            /**
             * Leftindent
             * @default 0
             */
            leftIndent?: number;
            /** Lineheight */
            lineHeight: number;
            /**
             * Rightindent
             * @default 0
             */
            rightIndent?: number;
            /** Runs */
            runs: (components["schemas"]["TextRun"] | components["schemas"]["PictureRun"])[];
            /**
             * Spacebefore
             * @default 0
             */
            spaceBefore?: number;
            /**
             * Tabstops
             * @default []
             */
            tabStops?: components["schemas"]["TabStop"][];
        };
        /**
         * Picture
         * @description A crop of the page: a figure or a stacked formula.
         */
        Picture: {
            /** Height */
            height: number;
            /** Jpegbase64 */
            jpegBase64: string;
            /** Width */
            width: number;
        };
        /**
         * PictureRun
         * @description A picture that flows with the text.
         */
        PictureRun: {
            /**
             * Descent
             * @description Distance that it extends below the baseline.
             * @default 0
             */
            descent?: number;
            /**
             * Kind
             * @default picture
             * @constant
             */
            kind?: "picture";
            picture: components["schemas"]["Picture"];
        };
        /**
         * Point
         * @description A point in fractions of the image's width and height.
         */
        Point: {
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /** ProcessingJob */
        ProcessingJob: {
            errorCode: components["schemas"]["JobErrorCode"] | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            kind: components["schemas"]["JobKind"];
            /**
             * Layoutkey
             * @description The layout document of an `ocrWord` job.
             */
            layoutKey: string | null;
            /**
             * Resultkey
             * @description The JPEG or .docx, for `GET /objects/{key}`.
             */
            resultKey: string | null;
            /**
             * Spots
             * @description Where the eraser was least certain.
             */
            spots: components["schemas"]["Rectangle"][];
            state: components["schemas"]["JobState"];
        };
        /** PullResponse */
        PullResponse: {
            /** Cursor */
            cursor: string;
            /** Hasmore */
            hasMore: boolean;
            /**
             * Purged
             * @description Rows of which only an id tombstone remains.
             */
            purged: components["schemas"]["PurgedRow"][];
            /**
             * Reset
             * @description `since` is from another history, as after a restore from backup. This page starts from the beginning, and the device must push all its rows again.
             */
            reset: boolean;
            rows: components["schemas"]["SyncRows"];
        };
        /** PurchaseReceipt */
        PurchaseReceipt: {
            /**
             * Receipt
             * @description Apple's signed transaction or Google's purchase token.
             */
            receipt: string;
            store: components["schemas"]["Store"];
        };
        /** PurgedRow */
        PurgedRow: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            table: components["schemas"]["SyncTable"];
        };
        /** PushRequest */
        PushRequest: {
            rows: components["schemas"]["SyncRows"];
        };
        /** PushResponse */
        PushResponse: {
            /**
             * Cursor
             * @description A device that is at `previousCursor` may continue from here, instead of pulling its own rows.
             */
            cursor: string;
            /**
             * Previouscursor
             * @description The cursor of a complete pull just before the push.
             */
            previousCursor: string;
            /**
             * Purged
             * @description Rows of which only an id tombstone remains.
             */
            purged: components["schemas"]["PurgedRow"][];
            rows: components["schemas"]["SyncRows"];
        };
        /**
         * Rectangle
         * @description A rectangle in fractions of the image's width and height.
         */
        Rectangle: {
            /** Height */
            height: number;
            /** Width */
            width: number;
            /** X */
            x: number;
            /** Y */
            y: number;
        };
        /**
         * Section
         * @description A horizontal band of the page. Its columns are in reading order.
         */
        Section: {
            /** Columns */
            columns: components["schemas"]["Column"][];
        };
        /**
         * Store
         * @enum {string}
         */
        Store: "apple" | "google";
        /** Stroke */
        Stroke: {
            /** Points */
            points: components["schemas"]["Point"][];
            /**
             * Tool
             * @enum {string}
             */
            tool: "erase" | "restore";
            /**
             * Width
             * @description A fraction of the image's width.
             */
            width: number;
        };
        /**
         * Subject
         * @enum {string}
         */
        Subject: "chinese" | "math" | "english" | "physics" | "chemistry" | "biology" | "history" | "geography" | "politics" | "other";
        /**
         * SyncRows
         * @description Rows by table. A push may omit a table; a response has them all.
         */
        SyncRows: {
            /**
             * Attempts
             * @default []
             */
            attempts?: components["schemas"]["AttemptRow"][];
            /**
             * Folders
             * @default []
             */
            folders?: components["schemas"]["FolderRow"][];
            /**
             * Layouts
             * @default []
             */
            layouts?: components["schemas"]["LayoutRow"][];
            /**
             * Mistakes
             * @default []
             */
            mistakes?: components["schemas"]["MistakeRow"][];
            /**
             * Pages
             * @default []
             */
            pages?: components["schemas"]["PageRow"][];
            /**
             * Papers
             * @default []
             */
            papers?: components["schemas"]["PaperRow"][];
            /**
             * Tags
             * @default []
             */
            tags?: components["schemas"]["TagRow"][];
            /**
             * Touchups
             * @default []
             */
            touchUps?: components["schemas"]["TouchUpRow"][];
        };
        /**
         * SyncTable
         * @enum {string}
         */
        SyncTable: "folders" | "papers" | "pages" | "touchUps" | "layouts" | "mistakes" | "tags" | "attempts";
        /** TabStop */
        TabStop: {
            /**
             * Alignment
             * @default left
             * @enum {string}
             */
            alignment?: "left" | "right";
            /**
             * Position
             * @description Distance from the column's left edge.
             */
            position: number;
        };
        /** Table */
        Table: {
            /** Cells */
            cells: components["schemas"]["TableCell"][];
            /** Columnwidths */
            columnWidths: number[];
            /**
             * Kind
             * @default table
             * @constant
             */
            kind?: "table";
            /**
             * Leftindent
             * @default 0
             */
            leftIndent?: number;
            /** Rowheights */
            rowHeights: number[];
            /**
             * Spacebefore
             * @default 0
             */
            spaceBefore?: number;
        };
        /** TableCell */
        TableCell: {
            /** Columnindex */
            columnIndex: number;
            /**
             * Columnspan
             * @default 1
             */
            columnSpan?: number;
            /**
             * Fill
             * @default null
             */
            fill?: string | null;
            paragraph: components["schemas"]["Paragraph"];
            /** Rowindex */
            rowIndex: number;
            /**
             * Rowspan
             * @default 1
             */
            rowSpan?: number;
        };
        /** TagRow */
        TagRow: {
            /** Color */
            color: string;
            /** Deleted */
            deleted: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * Term
         * @enum {string}
         */
        Term: "unit" | "midterm" | "final";
        /**
         * TextRun
         * @description Text in one style. A tab character advances to the paragraph's next tab stop.
         */
        TextRun: {
            /**
             * Bold
             * @default false
             */
            bold?: boolean;
            /**
             * Color
             * @default null
             */
            color?: string | null;
            /**
             * Italic
             * @default false
             */
            italic?: boolean;
            /**
             * Kind
             * @default text
             * @constant
             */
            kind?: "text";
            /**
             * Script
             * @default null
             */
            script?: ("superscript" | "subscript") | null;
            /** Text */
            text: string;
            /**
             * Underline
             * @default false
             */
            underline?: boolean;
        };
        /** TouchUpRow */
        TouchUpRow: {
            /** Deleted */
            deleted: boolean;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Originalhash */
            originalHash: string;
            /** Strokes */
            strokes: components["schemas"]["Stroke"][];
            /**
             * Targetid
             * Format: uuid
             * @description A page or a mistake.
             */
            targetId: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /** UserSession */
        UserSession: {
            account: components["schemas"]["Account"];
            /** Token */
            token: string;
        };
        /**
         * VipPlan
         * @enum {string}
         */
        VipPlan: "month" | "quarter" | "year";
        /** WordExportRequest */
        WordExportRequest: {
            /** Pages */
            pages: components["schemas"]["LayoutDocument"][];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
