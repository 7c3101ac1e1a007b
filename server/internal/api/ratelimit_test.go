package api_test

import (
	"net/http"
	"strings"
	"testing"

	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv"
)

func TestCodesAreRateLimitedPerAddress(t *testing.T) {
	client := testenv.New(t, "EMAIL_CODES_PER_HOUR=2").NewClient()
	client.RequestCode(email)
	client.RequestCode(email)
	sendCodeRequest(client, strings.ToUpper(email)).ExpectError(http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
	sendCodeRequest(client, "other@example.com").Expect(http.StatusNoContent)
}

func TestClientRateLimitIgnoresUntrustedForwardedFor(t *testing.T) {
	client := testenv.New(t, "CLIENT_REQUESTS_PER_HOUR=1").NewClient()
	client.RequestCode(email)
	client.Header.Set("X-Forwarded-For", "192.0.2.1")
	sendCodeRequest(client, "other@example.com").Expect(http.StatusTooManyRequests)
}

func TestClientRateLimitUsesForwardedForOfTrustedProxy(t *testing.T) {
	client := testenv.New(t, "CLIENT_REQUESTS_PER_HOUR=1", "TRUSTED_PROXIES=127.0.0.1").NewClient()
	for _, request := range []struct {
		clientAddress  string
		expectedStatus int
	}{
		{"192.0.2.1", http.StatusCreated},
		{"192.0.2.2", http.StatusCreated},
		{"192.0.2.1", http.StatusTooManyRequests},
		{"2001:db8::1", http.StatusCreated},
		{"2001:db8::2", http.StatusTooManyRequests},
	} {
		client.Header.Set("X-Forwarded-For", request.clientAddress)
		client.Send(http.MethodPost, "/auth/guest", nil).Expect(request.expectedStatus)
	}
}

func TestCodesAreRefusedWithoutRateLimiter(t *testing.T) {
	env := testenv.New(t)
	env.KeySpace.StartOutage()
	sendCodeRequest(env.NewClient(), email).ExpectError(http.StatusServiceUnavailable, openapi.ErrorCodeUnavailable)
}
