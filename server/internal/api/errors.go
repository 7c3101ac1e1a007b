package api

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"fermata/server/internal/auth"
	"fermata/server/internal/music"
	"fermata/server/internal/openapi"
	"fermata/server/internal/store"
)

// responseError is an error whose message is safe to send to the client.
type responseError struct {
	status  int
	code    openapi.ErrorCode
	message string
}

func (e responseError) Error() string {
	return e.message
}

var (
	errUnknownRoute      = responseError{http.StatusNotFound, openapi.ErrorCodeNotFound, "no operation has this method and path"}
	errNotReady          = responseError{http.StatusConflict, openapi.ErrorCodeNotReady, "file status is not ready"}
	errRateLimited       = responseError{http.StatusTooManyRequests, openapi.ErrorCodeRateLimited, "rate limit exceeded"}
	errUploadInterrupted = responseError{http.StatusRequestTimeout, openapi.ErrorCodeUploadInterrupted, "request body is incomplete"}
	errUnavailable       = responseError{http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable, "a backend does not respond"}
)

func newRequestError(message string) error {
	return responseError{http.StatusBadRequest, openapi.ErrorCodeInvalidRequest, message}
}

// abortIfError calls abortWithError unless err is nil, and reports whether it did.
func abortIfError(c *gin.Context, err error) bool {
	if err != nil {
		abortWithError(c, err)
	}
	return err != nil
}

// abortWithError writes the error response for err and records err for the request log.
func abortWithError(c *gin.Context, err error) {
	response := classifyError(err)
	if response.status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	_ = c.Error(err)
	c.AbortWithStatusJSON(response.status, openapi.ErrorBody{ErrorCode: response.code, Message: response.message})
}

func classifyError(err error) responseError {
	if response, ok := errors.AsType[responseError](err); ok {
		return response
	}
	switch {
	case errors.Is(err, auth.ErrUnauthorized):
		return responseError{http.StatusUnauthorized, openapi.ErrorCodeUnauthorized, err.Error()}
	case errors.Is(err, auth.ErrInvalidCode):
		return responseError{http.StatusBadRequest, openapi.ErrorCodeInvalidCode, err.Error()}
	case errors.Is(err, store.ErrNotFound):
		return responseError{http.StatusNotFound, openapi.ErrorCodeNotFound, "file not found"}
	case errors.Is(err, store.ErrQuotaExceeded):
		return responseError{http.StatusForbidden, openapi.ErrorCodeQuotaExceeded, err.Error()}
	case errors.Is(err, music.ErrTooLong):
		return responseError{http.StatusRequestEntityTooLarge, openapi.ErrorCodeTooLong, err.Error()}
	case errors.Is(err, music.ErrUnreadable):
		return responseError{http.StatusUnprocessableEntity, openapi.ErrorCodeUnreadable, err.Error()}
	default:
		return responseError{http.StatusInternalServerError, openapi.ErrorCodeInternal, "internal error"}
	}
}
