package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fermata/server/internal/testenv"
)

func TestReadinessFollowsBackends(t *testing.T) {
	env := testenv.New(t)
	client := env.NewClient()
	for _, backend := range []*testenv.Proxy{env.MySQL.Proxy, env.KeySpace.Proxy} {
		client.Send(http.MethodGet, "/health/ready", nil).Expect(http.StatusNoContent)
		backend.StartOutage()
		client.Send(http.MethodGet, "/health/ready", nil).Expect(http.StatusServiceUnavailable)
		client.Send(http.MethodGet, "/health/live", nil).Expect(http.StatusNoContent)
		backend.EndOutage()
	}
}

func TestConfiguredOriginPassesCORS(t *testing.T) {
	client := testenv.New(t, "CORS_ORIGINS=http://localhost:8081").NewClient()
	client.Header.Set("Origin", "http://localhost:8081")
	response := client.Send(http.MethodGet, "/health/live", nil)
	assert.Equal(t, "http://localhost:8081", response.Header.Get("Access-Control-Allow-Origin"))
}

func TestNoOriginPassesCORSByDefault(t *testing.T) {
	client := testenv.New(t).NewClient()
	client.Header.Set("Origin", "http://localhost:8081")
	assert.Empty(t, client.Send(http.MethodGet, "/health/live", nil).Header.Get("Access-Control-Allow-Origin"))
}
