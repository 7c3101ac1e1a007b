package api

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"fermata/server/internal/auth"
	"fermata/server/internal/store"
)

const (
	maxJSONBodyBytes  = 8 << 10
	bearerSubprotocol = "bearer"
)

// decodeBody validates the JSON request body against a schema of openapi.yaml and stores it in target.
func (h *handlers) decodeBody(c *gin.Context, schemaName string, target any) error {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if err != nil {
		return newRequestError("read request body: " + err.Error())
	}
	var value any
	if err := json.Unmarshal(body, &value); err != nil {
		return newRequestError("request body is not JSON: " + err.Error())
	}
	if err := h.validateValue(schemaName, value); err != nil {
		return err
	}
	// encoding/json matches keys case-insensitively, so it could read one that was not validated.
	properties := map[string]any{}
	for name := range h.schemas[schemaName].Value.Properties {
		properties[name] = value.(map[string]any)[name]
	}
	if body, err = json.Marshal(properties); err != nil {
		return err
	}
	return json.Unmarshal(body, target)
}

func (h *handlers) validateValue(schemaName string, value any) error {
	err := h.schemas[schemaName].Value.VisitJSON(value)
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		// SchemaError.Error includes the value, which can be a secret.
		path := append([]string{schemaName}, schemaError.JSONPointer()...)
		return newRequestError(fmt.Sprintf("%s: %s", strings.Join(path, "."), schemaError.Reason))
	}
	return err
}

func parseEmail(input string) (string, error) {
	email, ok := auth.NormalizeEmail(input)
	if !ok {
		return "", newRequestError("email must be one address without a display name")
	}
	return email, nil
}

// getAccessToken returns the request's bearer token, or an empty string.
func getAccessToken(request *http.Request) string {
	if scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	if protocols := websocket.Subprotocols(request); len(protocols) == 2 && protocols[0] == bearerSubprotocol {
		return protocols[1]
	}
	return ""
}

func (h *handlers) authenticateRequest(c *gin.Context) (accountID string, err error) {
	return h.auth.Authenticate(c.Request.Context(), getAccessToken(c.Request))
}

// loadOwnedFile authenticates the request and returns the file if its account owns it.
// Success takes one query, because status requests are most of the traffic.
func (h *handlers) loadOwnedFile(c *gin.Context, fileID string) (store.File, error) {
	sessionID, err := h.auth.ParseAccessToken(getAccessToken(c.Request))
	if err != nil {
		return store.File{}, err
	}
	file, err := h.Store.GetSessionFile(c.Request.Context(), sessionID, fileID)
	if errors.Is(err, store.ErrNotFound) {
		if _, err := h.authenticateRequest(c); err != nil {
			return store.File{}, err
		}
	}
	return file, err
}
