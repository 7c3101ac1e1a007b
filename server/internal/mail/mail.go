// Package mail sends sign-in codes by SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"fmt"
	"net"
	"net/mail"
	"net/smtp"
	"time"

	"github.com/jordan-wright/email"

	"fermata/server/internal/config"
)

// sendTimeout is shorter than the app's 15 s request timeout.
const sendTimeout = 10 * time.Second

const bodyFormat = `Your Fermata sign-in code is %s.

Enter it in the app within %.0f minutes. It works once.

If you did not ask for this code, you can ignore this email.
`

// Sender delivers messages through one SMTP server.
type Sender struct {
	configuration config.SMTP
	from          *mail.Address
	tlsConfig     *tls.Config
}

// NewSender returns a Sender. It connects once per message.
func NewSender(configuration config.SMTP) (*Sender, error) {
	host, _, err := net.SplitHostPort(configuration.Address)
	if err != nil {
		return nil, fmt.Errorf("SMTP_ADDRESS must be host:port: %w", err)
	}
	from, err := mail.ParseAddress(configuration.From)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an email address: %w", err)
	}
	return &Sender{configuration, from, &tls.Config{ServerName: host, MinVersion: tls.VersionTLS12}}, nil
}

// SendCode emails a sign-in code that expires after lifetime.
func (s *Sender) SendCode(ctx context.Context, recipient, code string, lifetime time.Duration) error {
	message := email.NewEmail()
	message.From = s.from.String()
	message.To = []string{recipient}
	message.Subject = code + " is your Fermata sign-in code"
	message.Text = fmt.Appendf(nil, bodyFormat, code, lifetime.Minutes())
	content, err := message.Bytes()
	if err != nil {
		return fmt.Errorf("encode message: %w", err)
	}

	// smtp.SendMail has no timeout and uses plaintext if the server omits STARTTLS.
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", s.configuration.Address)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	context.AfterFunc(ctx, func() { _ = connection.Close() })
	if err := s.deliverMessage(connection, recipient, content); err != nil {
		return fmt.Errorf("send message through %s: %w", s.configuration.Address, err)
	}
	return nil
}

func (s *Sender) deliverMessage(connection net.Conn, recipient string, content []byte) error {
	client, err := s.startSession(connection)
	if err != nil {
		return err
	}
	if err := client.Mail(s.from.Address); err != nil {
		return err
	}
	if err := client.Rcpt(recipient); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	_ = client.Quit() // The server has accepted the message.
	return nil
}

func (s *Sender) startSession(connection net.Conn) (*smtp.Client, error) {
	if s.configuration.Security == config.SecurityTLS {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.tlsConfig.ServerName)
	if err == nil && s.configuration.Security == config.SecurityStartTLS {
		err = client.StartTLS(s.tlsConfig)
	}
	if err == nil && s.configuration.Username != "" {
		err = client.Auth(smtp.PlainAuth("", s.configuration.Username, s.configuration.Password, s.tlsConfig.ServerName))
	}
	return client, err
}
