package api_test

import (
	_ "embed"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/music"
	"fermata/server/internal/testenv"
)

//go:embed testdata/schema_2_rows.sql
var schema2Rows string

const schema2RefreshToken = "043480b4-e9bf-4859-97c6-0da04970c508.EGRBCF2RRYSAEULLOZTKX37M5A"

func TestSessionAndFileOfSchema2OpenAfterMigration(t *testing.T) {
	env := testenv.New(t)
	env.MySQL.RestoreRows(2, schema2Rows)
	env.MySQL.UpdateRows("sessions", "expires_at = '2100-01-01'")
	client := env.NewClient()
	sendRefresh(client, schema2RefreshToken).Expect(http.StatusOK).Decode(&client.SessionTokens)

	files := client.ListFiles()
	require.Len(t, files, 1)
	assert.Equal(t, "Five fingers", files[0].Title)

	var notesByLevel map[string][]music.Note
	path := "/files/" + files[0].RemoteFileID + "/arrangements"
	client.Send(http.MethodGet, path, nil).Expect(http.StatusOK).Decode(&notesByLevel)
	assert.Len(t, notesByLevel["pro"], 15)
}
