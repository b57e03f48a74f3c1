package config_test

import (
	"net/netip"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/internal/config"
	"kinbell.app/server/internal/mail"
)

func loadWithOverrides(overrides ...string) (config.Server, error) {
	return config.Load[config.Server](slices.Concat([]string{
		"DATABASE_URL=postgres://db.example/kinbell",
		"PUBLIC_URL=https://kinbell.example/",
		"JWT_SECRET=0123456789abcdef0123456789abcdef",
		"GATEWAY_TOKEN=fedcba9876543210fedcba9876543210",
		"AUDIO_DIRECTORY=/var/lib/kinbell/audio",
		"WATCH_GATEWAY_URL=https://gateway.example/commands",
		"PUSH_RELAY_URL=http://relay.example:8088",
		"SMTP_HOST=smtp.example",
		"MAIL_FROM=Kinbell <alerts@kinbell.example>",
	}, overrides))
}

func TestLoad_NamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load[config.Server](nil)

	require.EqualError(t, err, `invalid configuration:
  DATABASE_URL is required
  PUBLIC_URL is required
  JWT_SECRET is required
  AUDIO_DIRECTORY is required
  GATEWAY_TOKEN is required
  WATCH_GATEWAY_URL is required
  PUSH_RELAY_URL is required
  SMTP_HOST is required
  MAIL_FROM is required`)
}

func TestLoad_DefaultsAreSafe(t *testing.T) {
	settings, err := loadWithOverrides()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", settings.HTTPAddress)
	assert.Equal(t, "127.0.0.1:9464", settings.MetricsAddress)
	assert.Equal(t, mail.EncryptionStartTLS, settings.SMTPEncryption)
	assert.Equal(t, 12, settings.BcryptCost)
	assert.Empty(t, settings.TrustedProxies)
}

func TestLoad_NamesInvalidVariable(t *testing.T) {
	for variable, expected := range map[string]string{
		"JWT_SECRET=short":           "JWT_SECRET must have at least 32 characters",
		"GATEWAY_TOKEN=  ":           "GATEWAY_TOKEN is required",
		"PUSH_RELAY_URL=relay:8088":  "PUSH_RELAY_URL must be an http or https URL",
		"SMTP_HOST=smtp.example:587": "SMTP_HOST must be a host name or IP address, without a port",
		"SMTP_PORT=submission":       "SMTP_PORT cannot be parsed",
		"SMTP_ENCRYPTION=ssl":        "SMTP_ENCRYPTION must be one of: starttls tls none",
		"SMTP_USERNAME=kinbell":      "SMTP_PASSWORD is required",
		"MAIL_FROM=Kinbell":          "MAIL_FROM must be an address",
		"BCRYPT_COST=4":              "BCRYPT_COST must be at least 10",
		"PHONE_REGION=USA":           "PHONE_REGION must be an upper-case ISO 3166 region",
		"TRUSTED_PROXIES=10.0.0.1":   "TRUSTED_PROXIES cannot be parsed",
	} {
		_, err := loadWithOverrides(variable)

		assert.ErrorContains(t, err, expected)
	}
}

func TestLoad_RemovesTrailingLineBreakAndSlash(t *testing.T) {
	settings, err := loadWithOverrides("GATEWAY_TOKEN=fedcba9876543210fedcba9876543210\n")

	require.NoError(t, err)
	assert.Equal(t, "fedcba9876543210fedcba9876543210", settings.GetAppConfig().GatewayToken)
	assert.Equal(t, "https://kinbell.example", settings.GetAppConfig().PublicURL)
}

func TestLoad_ParsesTrustedProxies(t *testing.T) {
	settings, err := loadWithOverrides("TRUSTED_PROXIES=10.0.0.0/8,::1/128")

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}, settings.TrustedProxies)
}
