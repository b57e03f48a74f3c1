// Package config reads the settings of the production server from the environment.
package config

import (
	"cmp"
	"crypto/tls"
	"net/netip"
	"strings"

	"kinbell.app/server/internal/app"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/push"
)

// Database holds the one setting of the subcommands that do not serve.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL" validate:"required"`
}

// Server holds the settings of an instance. docs/operations.md describes each.
type Server struct {
	Database
	MaxConnections      int32 `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16" validate:"min=4"`
	MaxAlertConnections int32 `env:"DATABASE_MAX_ALERT_CONNECTIONS" envDefault:"8" validate:"min=2"`

	HTTPAddress    string         `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	MetricsAddress string         `env:"METRICS_ADDR" envDefault:"127.0.0.1:9464"`
	PublicURL      string         `env:"PUBLIC_URL" validate:"required,http_url"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`

	JWTSecret      string `env:"JWT_SECRET" validate:"required,min=32"`
	BcryptCost     int    `env:"BCRYPT_COST" envDefault:"12" validate:"min=10,max=16"`
	AudioDirectory string `env:"AUDIO_DIRECTORY" validate:"required"`
	PhoneRegion    string `env:"PHONE_REGION" envDefault:"US" validate:"iso3166_1_alpha2"`

	GatewayToken      string `env:"GATEWAY_TOKEN" validate:"required,min=32"`
	WatchGatewayURL   string `env:"WATCH_GATEWAY_URL" validate:"required,http_url"`
	WatchGatewayToken string `env:"WATCH_GATEWAY_TOKEN"`

	PushRelayURL      string `env:"PUSH_RELAY_URL" validate:"required,http_url"`
	IOSBundleID       string `env:"IOS_BUNDLE_ID" envDefault:"com.kinbell.app"`
	HasCriticalAlerts bool   `env:"IOS_CRITICAL_ALERTS"`

	SMTPHost       string          `env:"SMTP_HOST" validate:"required,hostname_rfc1123|ip"`
	SMTPPort       int             `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	SMTPEncryption mail.Encryption `env:"SMTP_ENCRYPTION" envDefault:"starttls" validate:"oneof=starttls tls none"`
	SMTPUsername   string          `env:"SMTP_USERNAME" validate:"required_with=SMTPPassword"`
	SMTPPassword   string          `env:"SMTP_PASSWORD" validate:"required_with=SMTPUsername"`
	MailFrom       string          `env:"MAIL_FROM" validate:"required,mailbox"`
}

// GetAppConfig returns the settings of package app.
func (s Server) GetAppConfig() app.Config {
	return app.Config{
		DatabaseURL:         s.DatabaseURL,
		JWTSecret:           s.JWTSecret,
		GatewayToken:        s.GatewayToken,
		PublicURL:           strings.TrimRight(s.PublicURL, "/"),
		AudioDirectory:      s.AudioDirectory,
		PhoneRegion:         s.PhoneRegion,
		TrustedProxies:      s.TrustedProxies,
		MaxConnections:      s.MaxConnections,
		MaxAlertConnections: s.MaxAlertConnections,
		BcryptCost:          s.BcryptCost,
	}
}

// GetRelayConfig returns the settings of the push sender.
func (s Server) GetRelayConfig() push.RelayConfig {
	return push.RelayConfig{URL: s.PushRelayURL, BundleID: s.IOSBundleID, HasCriticalAlerts: s.HasCriticalAlerts}
}

// GetSMTPConfig returns the settings of the mail sender.
func (s Server) GetSMTPConfig() mail.SMTPConfig {
	return mail.SMTPConfig{
		Host: s.SMTPHost, Port: s.SMTPPort, Encryption: s.SMTPEncryption, TLS: &tls.Config{ServerName: s.SMTPHost},
		Username: s.SMTPUsername, Password: s.SMTPPassword, From: s.MailFrom,
	}
}

// GetCommandToken returns the bearer token of the commands that the server posts to the watch gateway.
func (s Server) GetCommandToken() string {
	return cmp.Or(s.WatchGatewayToken, s.GatewayToken)
}
