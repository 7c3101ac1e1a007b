package testenv

import (
	"io"
	"net/mail"
	"regexp"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Inbox is an SMTP listener that stores the latest message of each recipient.
type Inbox struct {
	*Proxy
	t      testing.TB
	bodies sync.Map
}

// StartInbox returns an Inbox on a free loopback port.
func StartInbox(t testing.TB) *Inbox {
	listener := listenOnLoopback(t)
	inbox := &Inbox{t: t, Proxy: startProxy(t, "tcp", listener.Addr().String())}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &inboxSession{inbox: inbox}, nil
	}))
	server.EnableSMTPUTF8 = true
	go func() { _ = server.Serve(listener) }() // Serve returns when the listener closes.
	return inbox
}

// GetAddress returns the value for SMTP_ADDRESS.
func (i *Inbox) GetAddress() string { return i.address }

// GetCode returns the sign-in code in the latest message to recipient.
func (i *Inbox) GetCode(recipient string) string {
	i.t.Helper()
	body, ok := i.bodies.Load(recipient)
	require.True(i.t, ok, "no message to %s", recipient)
	return codePattern.FindString(body.(string))
}

type inboxSession struct {
	inbox     *Inbox
	recipient string
}

func (s *inboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *inboxSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(message.Body)
	s.inbox.bodies.Store(s.recipient, string(body))
	return err
}

func (*inboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*inboxSession) Reset()                               {}
func (*inboxSession) Logout() error                        { return nil }
