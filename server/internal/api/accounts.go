package api

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"fermata/server/internal/auth"
	"fermata/server/internal/openapi"
	"fermata/server/internal/store"
)

func (h *handlers) CreateGuest(c *gin.Context) {
	if abortIfError(c, h.limitClient(c)) {
		return
	}
	tokens, err := h.auth.CreateGuest(c.Request.Context())
	if abortIfError(c, err) {
		return
	}
	c.JSON(http.StatusCreated, formatTokens(tokens))
}

func (h *handlers) RequestCode(c *gin.Context) {
	var body openapi.CodeRequest
	if abortIfError(c, h.decodeBody(c, "CodeRequest", &body)) {
		return
	}
	email, err := parseEmail(body.Email)
	if abortIfError(c, err) ||
		abortIfError(c, h.limitClient(c)) ||
		abortIfError(c, h.limitRequests(c, email, h.config.EmailCodesPerHour)) ||
		abortIfError(c, h.auth.SendCode(c.Request.Context(), email)) {
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) VerifyCode(c *gin.Context) {
	var body openapi.VerifyRequest
	if abortIfError(c, h.decodeBody(c, "VerifyRequest", &body)) {
		return
	}
	email, err := parseEmail(body.Email)
	if abortIfError(c, err) || abortIfError(c, h.limitClient(c)) {
		return
	}
	var guestID string
	if getAccessToken(c.Request) != "" {
		if guestID, err = h.authenticateRequest(c); abortIfError(c, err) {
			return
		}
	}
	tokens, err := h.auth.VerifyCode(c.Request.Context(), email, body.Code, guestID)
	if abortIfError(c, err) {
		return
	}
	c.JSON(http.StatusOK, formatTokens(tokens))
}

func (h *handlers) RefreshSession(c *gin.Context) {
	var body openapi.RefreshTokenRequest
	if abortIfError(c, h.decodeBody(c, "RefreshTokenRequest", &body)) {
		return
	}
	tokens, err := h.auth.RefreshSession(c.Request.Context(), body.RefreshToken)
	if abortIfError(c, err) {
		return
	}
	c.JSON(http.StatusOK, formatTokens(tokens))
}

func (h *handlers) SignOut(c *gin.Context) {
	var body openapi.RefreshTokenRequest
	if abortIfError(c, h.decodeBody(c, "RefreshTokenRequest", &body)) ||
		abortIfError(c, h.auth.SignOut(c.Request.Context(), body.RefreshToken)) {
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) DeleteAccount(c *gin.Context) {
	accountID, err := h.authenticateRequest(c)
	if abortIfError(c, err) {
		return
	}
	files, err := h.Store.DeleteAccount(c.Request.Context(), accountID)
	if abortIfError(c, classifyMissingAccount(err)) {
		return
	}
	h.cleanUpDeletedFiles(c.Request.Context(), files...)
	c.Status(http.StatusNoContent)
}

// classifyMissingAccount handles an account that was deleted or adopted after authentication.
func classifyMissingAccount(err error) error {
	if errors.Is(err, store.ErrNotFound) {
		return auth.ErrUnauthorized
	}
	return err
}

func formatTokens(tokens auth.Tokens) openapi.SessionTokens {
	return openapi.SessionTokens{AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken, Email: tokens.Email}
}
