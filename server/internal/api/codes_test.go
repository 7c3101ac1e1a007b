package api_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fermata/server/internal/openapi"
	"fermata/server/internal/testenv"
)

const email = "learner@example.com"

func createIncorrectCode(code string) string {
	return fmt.Sprintf("%d%s", (code[0]-'0'+1)%10, code[1:])
}

func sendCodeRequest(client *testenv.Client, address string) testenv.Response {
	return client.Send(http.MethodPost, "/auth/request-code", testenv.JSON{"email": address})
}

func TestEmailedCodeSignsIn(t *testing.T) {
	client := testenv.New(t).NewClient().SignIn(email)
	assert.Equal(t, new(email), client.Email)
	assert.Empty(t, client.ListFiles())
}

func TestCodeWorksOnce(t *testing.T) {
	client := testenv.New(t).NewClient()
	code := client.RequestCode(email)
	client.VerifyCode(email, code).Expect(http.StatusOK)
	client.VerifyCode(email, code).ExpectError(http.StatusBadRequest, openapi.ErrorCodeInvalidCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	env := testenv.New(t)
	client := env.NewClient()
	firstCode, secondCode := client.RequestCode(email), client.RequestCode("other@example.com")
	env.AdvanceClock(9 * time.Minute)
	client.VerifyCode(email, firstCode).Expect(http.StatusOK)
	env.AdvanceClock(time.Minute + time.Second)
	client.VerifyCode("other@example.com", secondCode).ExpectError(http.StatusBadRequest, openapi.ErrorCodeInvalidCode)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	client := testenv.New(t).NewClient()
	for incorrectCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := client.RequestCode(email)
		for range incorrectCount {
			client.VerifyCode(email, createIncorrectCode(code)).ExpectError(http.StatusBadRequest, openapi.ErrorCodeInvalidCode)
		}
		client.VerifyCode(email, code).Expect(expectedStatus)
	}
}

func TestNewCodeResetsAttempts(t *testing.T) {
	client := testenv.New(t).NewClient()
	code := client.RequestCode(email)
	for range 5 {
		client.VerifyCode(email, createIncorrectCode(code))
	}
	client.VerifyCode(email, client.RequestCode(email)).Expect(http.StatusOK)
}

func TestCodeIsValidOnlyForItsAddress(t *testing.T) {
	client := testenv.New(t).NewClient()
	client.VerifyCode("other@example.com", client.RequestCode(email)).ExpectError(http.StatusBadRequest, openapi.ErrorCodeInvalidCode)
}

func TestCodeIsStoredAsKeyedHash(t *testing.T) {
	env := testenv.New(t)
	code := env.NewClient().RequestCode(email)
	var storedHash []byte
	env.MySQL.ScanValue("code_hash", "sign_in_codes", &storedHash)
	unkeyedHash := sha256.Sum256([]byte(code))
	assert.NotContains(t, string(storedHash), code)
	assert.NotEqual(t, unkeyedHash[:], storedHash)
}

func TestCodeResponseIsEqualForKnownAndUnknownAddresses(t *testing.T) {
	env := testenv.New(t)
	env.NewClient().SignIn(email)
	known, unknown := sendCodeRequest(env.NewClient(), email), sendCodeRequest(env.NewClient(), "unknown@example.com")
	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestAddressIgnoresCaseAndSurroundingSpace(t *testing.T) {
	env := testenv.New(t)
	client := env.NewClient()
	sendCodeRequest(client, " Learner@Example.COM ").Expect(http.StatusNoContent)
	client.VerifyCode("LEARNER@example.com", env.Inbox.GetCode(email)).Expect(http.StatusOK).Decode(&client.SessionTokens)
	assert.Equal(t, new(email), client.Email)
}

func TestAddressesThatDifferByAnAccentAreSeparateAccounts(t *testing.T) {
	env := testenv.New(t)
	env.NewClient().SignIn("josé@example.com").UploadFile("recording")
	assert.Empty(t, env.NewClient().SignIn("jose@example.com").ListFiles())
}

func TestInvalidAddressesAreRejected(t *testing.T) {
	client := testenv.New(t).NewClient()
	for _, address := range []string{
		"", "learner", "a@example.com,b@example.com", "Name<a@example.com>",
		"a@example.com\r\nBcc: b", strings.Repeat("a", 250) + "@example.com",
	} {
		sendCodeRequest(client, address).ExpectError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	}
}

func TestMalformedBodiesAreRejected(t *testing.T) {
	client := testenv.New(t).NewClient()
	for _, body := range []string{"", "{", "null", "[]", `{"email":1}`, strings.Repeat(" ", 1<<14) + `{"email":"a@example.com"}`} {
		client.SendBody(http.MethodPost, "/auth/request-code", "application/json", strings.NewReader(body)).
			ExpectError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	}
}

func TestSMTPOutageIsReported(t *testing.T) {
	env := testenv.New(t)
	env.Inbox.StartOutage()
	sendCodeRequest(env.NewClient(), email).Expect(http.StatusInternalServerError)
}

func TestCodeIsNotSentInPlaintextWhenSTARTTLSIsRequired(t *testing.T) {
	sendCodeRequest(testenv.New(t, "SMTP_SECURITY=starttls").NewClient(), email).Expect(http.StatusInternalServerError)
}
