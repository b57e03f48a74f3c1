package mail_test

import (
	"bytes"
	"context"
	"crypto/tls"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http"
	"net/http/httptest"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
)

var sampleMessage = mail.Message{To: "anna@example.com", Subject: "SOS from Rose", Text: "Rose needs help."}

// smtpSession records the one session that a test has with its server.
type smtpSession struct {
	handleRecipient func() error

	isEncrypted bool
	credentials string
	from        string
	recipients  []string
	content     []byte
}

func (s *smtpSession) Reset()                   {}
func (s *smtpSession) Logout() error            { return nil }
func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.credentials = username + ":" + password
		return nil
	}), nil
}

func (s *smtpSession) Mail(from string, _ *smtp.MailOptions) error {
	s.from = from
	return nil
}

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, to)
	return s.handleRecipient()
}

func (s *smtpSession) Data(content io.Reader) (err error) {
	s.content, err = io.ReadAll(content)
	return err
}

func startSMTPServer(t *testing.T, encryption mail.Encryption) (*smtpSession, mail.SMTPConfig) {
	t.Helper()
	// httptest supplies a certificate for 127.0.0.1 and a client that trusts it.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	clientTLS := &tls.Config{ServerName: "127.0.0.1", RootCAs: certificateSource.Client().Transport.(*http.Transport).TLSClientConfig.RootCAs}

	session := &smtpSession{handleRecipient: func() error { return nil }}
	server := smtp.NewServer(smtp.BackendFunc(func(conn *smtp.Conn) (smtp.Session, error) {
		_, session.isEncrypted = conn.TLSConnectionState()
		return session, nil
	}))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if encryption != mail.EncryptionNone {
		server.TLSConfig = certificateSource.TLS
	}
	if encryption == mail.EncryptionTLS {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return session, mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Encryption: encryption, TLS: clientTLS, From: "Kinbell <alerts@kinbell.example>",
	}
}

func parseContent(t *testing.T, content []byte) (header netmail.Header, subject, text string) {
	t.Helper()
	parsed, err := netmail.ReadMessage(bytes.NewReader(content))
	require.NoError(t, err)
	subject, err = new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(t, err)
	return parsed.Header, subject, strings.TrimSuffix(strings.ReplaceAll(string(body), "\r\n", "\n"), "\n")
}

func TestSMTPSender_AuthenticatesOverEncryptedConnection(t *testing.T) {
	for _, encryption := range []mail.Encryption{mail.EncryptionStartTLS, mail.EncryptionTLS} {
		session, config := startSMTPServer(t, encryption)
		config.Username, config.Password = "kinbell", "secret"

		require.NoError(t, mail.NewSMTPSender(config).Send(t.Context(), sampleMessage))

		assert.True(t, session.isEncrypted)
		assert.Equal(t, "kinbell:secret", session.credentials)
		assert.Equal(t, "alerts@kinbell.example", session.from)
		assert.Equal(t, []string{"anna@example.com"}, session.recipients)
	}
}

func TestSMTPSender_DoesNotFallBackToPlainText(t *testing.T) {
	session, config := startSMTPServer(t, mail.EncryptionNone)
	config.Encryption = mail.EncryptionStartTLS

	require.ErrorContains(t, mail.NewSMTPSender(config).Send(t.Context(), sampleMessage), "STARTTLS")
	assert.Empty(t, session.content)
}

func TestSMTPSender_PreservesNonASCIIText(t *testing.T) {
	session, config := startSMTPServer(t, mail.EncryptionNone)
	message := mail.Message{To: "anna@example.com", Subject: "Zoë 田中 needs help 🆘", Text: "Zoë 田中\n.\nhttps://kinbell.example/?token=" + strings.Repeat("a", 200)}

	require.NoError(t, mail.NewSMTPSender(config).Send(t.Context(), message))

	header, subject, text := parseContent(t, session.content)
	assert.Equal(t, "text/plain; charset=UTF-8", header.Get("Content-Type"))
	assert.Equal(t, message.Subject, subject)
	assert.Equal(t, message.Text, text)
}

func TestSMTPSender_LineBreakInSubjectAddsNoHeader(t *testing.T) {
	session, config := startSMTPServer(t, mail.EncryptionNone)
	message := mail.Message{To: "anna@example.com", Subject: "SOS\r\nBcc: other@example.com", Text: "Text"}

	require.NoError(t, mail.NewSMTPSender(config).Send(t.Context(), message))

	header, _, _ := parseContent(t, session.content)
	assert.NotContains(t, header, "Bcc")
	assert.Equal(t, []string{"anna@example.com"}, session.recipients)
}

func TestSMTPSender_LineBreakInRecipientIsFinal(t *testing.T) {
	session, config := startSMTPServer(t, mail.EncryptionNone)

	err := mail.NewSMTPSender(config).Send(t.Context(), mail.Message{To: "anna@example.com\r\nBcc: other@example.com"})

	require.ErrorIs(t, err, outbox.ErrRejected)
	assert.Empty(t, session.recipients)
}

func TestSMTPSender_OnlyPermanentRefusalOfRecipientIsFinal(t *testing.T) {
	for replyCode, expectedIsFinal := range map[int]bool{451: false, 550: true} {
		session, config := startSMTPServer(t, mail.EncryptionNone)
		session.handleRecipient = func() error { return &smtp.SMTPError{Code: replyCode, Message: "anna@example.com is refused"} }

		err := mail.NewSMTPSender(config).Send(t.Context(), sampleMessage)

		require.Error(t, err)
		assert.Equal(t, expectedIsFinal, errors.Is(err, outbox.ErrRejected), "reply code %d", replyCode)
		assert.NotContains(t, err.Error(), "anna@example.com")
	}
}

func TestSMTPSender_CancelledContextInterruptsHangingServer(t *testing.T) {
	session, config := startSMTPServer(t, mail.EncryptionNone)
	ctx, cancel := context.WithCancel(t.Context())
	session.handleRecipient = func() error {
		cancel()
		<-t.Context().Done()
		return nil
	}

	err := mail.NewSMTPSender(config).Send(ctx, sampleMessage)

	require.Error(t, err)
	assert.NotErrorIs(t, err, outbox.ErrRejected)
}
