package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/testenv"
)

func TestSignInAdoptsGuestFiles(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	formerGuest := *client
	fileID := client.UploadFile("recording")
	client.SignIn(email)

	files := env.NewClient().SignIn(email).ListFiles()
	require.Len(t, files, 1)
	assert.Equal(t, fileID, files[0].RemoteFileID)
	expectRevoked(&formerGuest)
}

func TestAdoptionKeepsBothFilesOfOneIdempotencyKey(t *testing.T) {
	env := testenv.New(t)
	env.NewClient().SignIn(email).UploadFile("recording")
	guest := env.NewGuest()
	guest.UploadFile("recording")
	assert.Len(t, guest.SignIn(email).ListFiles(), 2)
}

func TestSignInDoesNotAdoptAnotherRegisteredAccount(t *testing.T) {
	env := testenv.New(t)
	client := env.NewClient().SignIn(email)
	client.UploadFile("recording")
	assert.Empty(t, client.SignIn("other@example.com").ListFiles())
	assert.Len(t, env.NewClient().SignIn(email).ListFiles(), 1)
}

func TestExpiredGuestTokenDoesNotConsumeTheCode(t *testing.T) {
	env := testenv.New(t)
	guest := env.NewGuest()
	env.AdvanceClock(time.Hour)
	code := guest.RequestCode(email)
	guest.VerifyCode(email, code).Expect(http.StatusUnauthorized)
	refreshSession(guest, guest.RefreshToken)
	guest.VerifyCode(email, code).Expect(http.StatusOK)
}

func TestDeleteAccountRemovesRowsBlobsAndTasks(t *testing.T) {
	env := testenv.New(t)
	phone, tablet := env.NewClient().SignIn(email), env.NewClient().SignIn(email)
	stopWorker := env.StartWorker(testenv.ConvertToMiddleC)
	phone.WaitForOutcome(phone.UploadFile("converted recording"))
	stopWorker()
	phone.UploadFile("pending recording")
	phone.RequestCode(email)

	phone.Send(http.MethodDelete, "/account", nil).Expect(http.StatusNoContent)

	for _, table := range []string{"accounts", "sessions", "sign_in_codes", "files", "documents"} {
		assert.Zero(t, env.MySQL.CountRows(table), table)
	}
	assert.Empty(t, env.ListBlobs())
	assert.Zero(t, env.KeySpace.CountTasks())
	expectRevoked(phone)
	expectRevoked(tablet)
}

func TestDeleteAccountLeavesOtherAccounts(t *testing.T) {
	env := testenv.New(t)
	other := env.NewGuest()
	fileID := other.UploadFile("recording")
	env.NewGuest().Send(http.MethodDelete, "/account", nil).Expect(http.StatusNoContent)
	assert.Len(t, other.ListFiles(), 1)
	assert.Equal(t, []string{fileID}, env.ListBlobs())
}

func TestDeleteAccountRemovesBlobsDuringRedisOutage(t *testing.T) {
	env := testenv.New(t)
	client := env.NewGuest()
	client.UploadFile("first recording")
	client.UploadFile("second recording")
	env.KeySpace.StartOutage()
	client.Send(http.MethodDelete, "/account", nil).Expect(http.StatusNoContent)
	assert.Empty(t, env.ListBlobs())
}
