package mail

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/config"
)

// recordingSession sends the credentials and the message that it receives to events.
type recordingSession struct {
	events chan string
}

func (s recordingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.events <- username + ":" + password
		return nil
	}), nil
}

func (s recordingSession) Data(content io.Reader) error {
	message, err := io.ReadAll(content)
	s.events <- string(message)
	return err
}

func (recordingSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }

// startTLSServer returns a Sender for a new SMTP server with a self-signed certificate.
func startTLSServer(t *testing.T, security string) (*Sender, *x509.Certificate, <-chan string) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	session := recordingSession{events: make(chan string, 2)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}

	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if security == config.SecurityTLS {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	t.Cleanup(func() { _ = listener.Close() })
	go func() { _ = server.Serve(listener) }() // Serve returns when the listener closes.

	sender, err := NewSender(config.SMTP{
		Address: listener.Addr().String(), Security: security, Username: "user", Password: "password", From: "Fermata <fermata@example.com>",
	})
	require.NoError(t, err)
	return sender, certificateSource.Certificate(), session.events
}

func TestCodeIsSentOverAuthenticatedTLS(t *testing.T) {
	for _, security := range []string{config.SecurityStartTLS, config.SecurityTLS} {
		t.Run(security, func(t *testing.T) {
			sender, certificate, events := startTLSServer(t, security)
			sender.tlsConfig.RootCAs = x509.NewCertPool()
			sender.tlsConfig.RootCAs.AddCert(certificate)

			require.NoError(t, sender.SendCode(t.Context(), "learner@example.com", "012345", 10*time.Minute))
			assert.Equal(t, "user:password", <-events)
			assert.Contains(t, <-events, "Subject: 012345 is your Fermata sign-in code")
		})
	}
}

func TestUntrustedCertificateReceivesNothing(t *testing.T) {
	sender, _, events := startTLSServer(t, config.SecurityStartTLS)
	assert.ErrorContains(t, sender.SendCode(t.Context(), "learner@example.com", "012345", time.Minute), "certificate")
	assert.Empty(t, events)
}
