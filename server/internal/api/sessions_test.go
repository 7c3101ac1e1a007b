package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv"
)

func sendRefresh(client *testenv.Client, refreshToken string) testenv.Response {
	return client.Send(http.MethodPost, "/auth/refresh", testenv.JSON{"refreshToken": refreshToken})
}

func refreshSession(client *testenv.Client, refreshToken string) (nextToken string) {
	sendRefresh(client, refreshToken).Expect(http.StatusOK).Decode(&client.SessionTokens)
	return client.RefreshToken
}

func expectUnauthorized(client *testenv.Client) {
	client.Send(http.MethodGet, "/files", nil).ExpectError(http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
}

func expectRevoked(client *testenv.Client) {
	expectUnauthorized(client)
	sendRefresh(client, client.RefreshToken).ExpectError(http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
}

func TestEverySecuredOperationRequiresAToken(t *testing.T) {
	client := testenv.New(t).NewClient()
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	operationCount := 0
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security == nil {
				client.Send(method, strings.ReplaceAll(path, "{id}", "any"), nil).Expect(http.StatusUnauthorized)
				operationCount++
			}
		}
	}
	assert.NotZero(t, operationCount)
}

func TestTokenWithAnotherSignatureIsRejected(t *testing.T) {
	client := testenv.New(t).NewGuest()
	token, _, err := jwt.NewParser().ParseUnverified(client.AccessToken, jwt.MapClaims{})
	require.NoError(t, err)
	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("the signing key of another deployment"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		client.AccessToken, err = jwt.NewWithClaims(method, token.Claims).SignedString(key)
		require.NoError(t, err)
		expectUnauthorized(client)
	}
}

func TestRefreshReplacesExpiredAccessToken(t *testing.T) {
	env := testenv.New(t)
	client := env.NewClient().SignIn(email)
	env.AdvanceClock(16 * time.Minute)
	expectUnauthorized(client)
	refreshSession(client, client.RefreshToken)
	assert.Empty(t, client.ListFiles())
	assert.Equal(t, new(email), client.Email)
}

func TestRefreshCanBeRepeatedAfterLostResponse(t *testing.T) {
	client := testenv.New(t).NewGuest()
	firstToken := client.RefreshToken
	secondToken := refreshSession(client, firstToken)
	assert.NotEqual(t, firstToken, secondToken)
	assert.Equal(t, secondToken, refreshSession(client, firstToken))
}

func TestRefreshTokenExpiresWhenItsSuccessorIsUsed(t *testing.T) {
	client := testenv.New(t).NewGuest()
	firstToken := client.RefreshToken
	refreshSession(client, refreshSession(client, firstToken))
	sendRefresh(client, firstToken).Expect(http.StatusUnauthorized)
}

func TestSessionExpiresAfterAYearWithoutRefresh(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	for range 2 {
		env.AdvanceClock(300 * 24 * time.Hour)
		refreshSession(client, client.RefreshToken)
	}
	env.AdvanceClock(366 * 24 * time.Hour)
	expectRevoked(client)
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	env := testenv.New(t)
	phone, tablet := env.NewClient().SignIn(email), env.NewClient().SignIn(email)
	phone.Send(http.MethodPost, "/auth/sign-out", testenv.JSON{"refreshToken": phone.RefreshToken}).Expect(http.StatusNoContent)
	expectRevoked(phone)
	assert.Empty(t, tablet.ListFiles())
}

func TestRevokedSessionCannotReadItsFile(t *testing.T) {
	client := testenv.New(t).NewClient().SignIn(email)
	fileID := client.UploadFile("recording")
	client.Send(http.MethodPost, "/auth/sign-out", testenv.JSON{"refreshToken": client.RefreshToken})
	client.Send(http.MethodGet, "/files/"+fileID+"/status", nil).Expect(http.StatusUnauthorized)
}

func TestMySQLOutageIsNotReportedAsUnauthorized(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	env.MySQL.StartOutage()
	client.Send(http.MethodGet, "/files", nil).Expect(http.StatusInternalServerError)
	sendRefresh(client, client.RefreshToken).Expect(http.StatusInternalServerError)
	env.MySQL.EndOutage()
	assert.Empty(t, client.ListFiles())
}
