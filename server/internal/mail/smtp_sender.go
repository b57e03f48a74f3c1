package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"

	gomail "github.com/wneessen/go-mail"

	"kinbell.app/server/internal/outbox"
)

// Encryption selects how the SMTP connection is protected.
type Encryption string

// EncryptionStartTLS never falls back to plain text.
const (
	EncryptionStartTLS Encryption = "starttls"
	EncryptionTLS      Encryption = "tls"
	EncryptionNone     Encryption = "none"
)

// SMTPConfig holds the settings of an SMTPSender.
type SMTPConfig struct {
	Host       string
	Port       int
	Encryption Encryption
	// TLS is used unless Encryption is EncryptionNone. Its ServerName must be set.
	TLS *tls.Config
	// Username is empty for a server that needs no authentication.
	Username string
	Password string
	// From is an RFC 5322 address, with or without a display name.
	From string
}

// SMTPSender sends each message over a connection of its own.
type SMTPSender struct {
	config SMTPConfig
}

// NewSMTPSender creates an SMTPSender.
func NewSMTPSender(config SMTPConfig) *SMTPSender {
	return &SMTPSender{config: config}
}

// Send implements Sender. An invalid recipient, or a 5xx reply to the recipient or content, is final.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	content := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := content.From(s.config.From); err != nil {
		return fmt.Errorf("set the sender address: %w", err)
	}
	if content.To(message.To) != nil {
		return fmt.Errorf("the recipient is not a valid address: %w", outbox.ErrRejected)
	}
	// go-mail encodes a subject that has line breaks or non-ASCII text, so it cannot add a header.
	content.Subject(message.Subject)
	content.SetGenHeader("Auto-Submitted", "auto-generated")
	content.SetBodyString(gomail.TypeTextPlain, message.Text)

	ctx, closeConnection := context.WithCancel(ctx)
	defer closeConnection()
	client, err := s.createClient(ctx)
	if err != nil {
		return fmt.Errorf("create the SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, content)
	if content.IsDelivered() {
		// An error of the final RSET or QUIT must not cause a second delivery.
		return nil
	}
	// The text of a SendError has the recipient's address, which must stay out of the logs.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		err = fmt.Errorf("%s: reply code %d", sendError.Reason, sendError.ErrorCode())
		isAboutMessage := sendError.Reason == gomail.ErrSMTPRcptTo || sendError.Reason == gomail.ErrSMTPDataClose
		if isAboutMessage && sendError.ErrorCode()/100 == 5 {
			err = fmt.Errorf("%w: %w", err, outbox.ErrRejected)
		}
	}
	return fmt.Errorf("send by SMTP: %w", err)
}

// createClient returns a client whose connection closes when ctx is done. go-mail itself applies a
// context only to dialing, and leaves the connection open if the greeting or authentication fails.
func (s *SMTPSender) createClient(ctx context.Context) (*gomail.Client, error) {
	dial, tlsPolicy := (&net.Dialer{}).DialContext, gomail.NoTLS
	switch s.config.Encryption {
	case EncryptionTLS:
		dial = (&tls.Dialer{Config: s.config.TLS}).DialContext
	case EncryptionNone:
	default:
		tlsPolicy = gomail.TLSMandatory
	}
	options := []gomail.Option{
		gomail.WithPort(s.config.Port), gomail.WithTLSPolicy(tlsPolicy), gomail.WithTLSConfig(s.config.TLS),
		gomail.WithDialContextFunc(func(dialCtx context.Context, network, address string) (net.Conn, error) {
			conn, err := dial(dialCtx, network, address)
			if err == nil {
				context.AfterFunc(ctx, func() { _ = conn.Close() })
			}
			return conn, err
		}),
	}
	if s.config.Username != "" {
		options = append(options,
			gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin),
			gomail.WithUsername(s.config.Username), gomail.WithPassword(s.config.Password))
	}
	return gomail.NewClient(s.config.Host, options...)
}
