package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/config"
)

func loadAPIConfig(variables ...string) (config.API, error) {
	return config.Load[config.API](append([]string{
		"SIGNING_KEY=0123456789abcdef0123456789abcdef",
		"SMTP_ADDRESS=smtp.example.com:587",
		"MAIL_FROM=fermata@example.com",
	}, variables...))
}

func TestDefaultsExposeAndTrustNothing(t *testing.T) {
	configuration, err := loadAPIConfig()
	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", configuration.HTTPAddress)
	assert.Equal(t, config.SecurityStartTLS, configuration.SMTP.Security)
	assert.Empty(t, configuration.MetricsAddress)
	assert.Empty(t, configuration.TrustedProxies)
	assert.Empty(t, configuration.CORSOrigins)
}

func TestMissingOrWeakSigningKeyIsRefused(t *testing.T) {
	for _, key := range []string{"", "0123456789abcdef", strings.Repeat("secret", 10)} {
		_, err := loadAPIConfig("SIGNING_KEY=" + key)
		assert.ErrorContains(t, err, "SIGNING_KEY", "key %q", key)
	}
}

func TestErrorNamesTheInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{"SMTP_SECURITY": "ssl", "ACCOUNT_MAX_FILES": "0", "MAIL_FROM": ""} {
		_, err := loadAPIConfig(name + "=" + value)
		assert.ErrorContains(t, err, name)
	}
}

func TestWorkerNeedsNoSecret(t *testing.T) {
	_, err := config.Load[config.Worker](nil)
	assert.NoError(t, err)
}
