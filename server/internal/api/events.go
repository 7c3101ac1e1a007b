package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"fermata/server/internal/store"
)

const (
	// socketPollInterval is the period of pings, and of the reads that replace lost notifications.
	socketPollInterval = 5 * time.Second
	socketPongTimeout  = 30 * time.Second
	socketWriteTimeout = 10 * time.Second
	maxSocketReadBytes = 128
)

func (h *handlers) WatchFileStatus(c *gin.Context, fileID string) {
	// Subscribing before the first read means that no change is missed.
	changed, unsubscribe := h.changes.Subscribe(fileID)
	defer unsubscribe()
	file, err := h.loadOwnedFile(c, fileID)
	if abortIfError(c, err) {
		return
	}

	upgrader := websocket.Upgrader{
		Subprotocols: []string{bearerSubprotocol},
		// The credential is an explicit token, not a cookie, so no origin can borrow it.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			abortWithError(c, newRequestError(reason.Error()))
		},
	}
	c.Status(http.StatusSwitchingProtocols)
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer socket.Close()

	closeCode := websocket.CloseNormalClosure
	if err := h.streamStatus(c, socket, file, changed); err != nil {
		_ = c.Error(err)
		closeCode = websocket.CloseTryAgainLater
	}
	// The peer may have disconnected already.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
}

// streamStatus is the socket's only writer. It returns nil when the conversion
// ends or the file is deleted.
func (h *handlers) streamStatus(c *gin.Context, socket *websocket.Conn, file store.File, changed <-chan struct{}) error {
	disconnected := discardMessages(socket)
	ticker := time.NewTicker(socketPollInterval)
	defer ticker.Stop()

	for sent := (store.File{}); ; {
		if file.Status != sent.Status || file.Progress != sent.Progress {
			err := errors.Join(socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)), socket.WriteJSON(formatStatus(file)))
			if err != nil || file.Status != store.StatusProcessing {
				return err
			}
			sent = file
		}

		var err error
		select {
		case <-changed:
		case <-ticker.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case err = <-disconnected:
		case <-h.shutdown:
			err = context.Canceled
		}
		if err == nil {
			file, err = h.loadOwnedFile(c, file.ID)
		}
		if errors.Is(err, store.ErrNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
	}
}

// discardMessages reads socket, which processes control frames, and sends the error that ends it.
func discardMessages(socket *websocket.Conn) <-chan error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	socket.SetReadLimit(maxSocketReadBytes)
	socket.SetPongHandler(extendDeadline)

	disconnected := make(chan error, 1)
	go func() {
		err := extendDeadline("")
		for err == nil {
			_, _, err = socket.ReadMessage()
		}
		disconnected <- err
	}()
	return disconnected
}
