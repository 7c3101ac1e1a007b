package testenv

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"fermata/server/internal/openapi"
)

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// Client calls the API, and fails the test if a response violates openapi.yaml.
type Client struct {
	openapi.SessionTokens
	// Header is added to every request.
	Header http.Header
	env    *Env
	t      *testing.T
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// JSON is a request body.
type JSON map[string]any

// NewClient returns a client without a session.
func (e *Env) NewClient() *Client {
	return &Client{env: e, t: e.t, Header: http.Header{}}
}

// NewGuest returns a client with a new guest account.
func (e *Env) NewGuest() *Client {
	client := e.NewClient()
	client.Send(http.MethodPost, "/auth/guest", nil).Expect(http.StatusCreated).Decode(&client.SessionTokens)
	return client
}

// RequestCode requests a sign-in code and returns it.
func (c *Client) RequestCode(email string) string {
	c.t.Helper()
	c.Send(http.MethodPost, "/auth/request-code", JSON{"email": email}).Expect(http.StatusNoContent)
	return c.env.Inbox.GetCode(email)
}

// VerifyCode submits a sign-in code.
func (c *Client) VerifyCode(email, code string) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, "/auth/verify", JSON{"email": email, "code": code})
}

// SignIn replaces the client's session with one of the account of email.
func (c *Client) SignIn(email string) *Client {
	c.t.Helper()
	c.VerifyCode(email, c.RequestCode(email)).Expect(http.StatusOK).Decode(&c.SessionTokens)
	return c
}

// Send sends a request with body as JSON, unless body is nil.
func (c *Client) Send(method, path string, body JSON) Response {
	c.t.Helper()
	var content bytes.Buffer
	if body != nil {
		require.NoError(c.t, json.NewEncoder(&content).Encode(body))
	}
	return c.SendBody(method, path, "application/json", &content)
}

// SendBody sends a request with any content.
func (c *Client) SendBody(method, path, contentType string, content io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.env.URL+path, content)
	require.NoError(c.t, err)
	maps.Copy(request.Header, c.Header)
	request.Header.Set("Content-Type", contentType)
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}

	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: c.t}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)
	response.validateAgainstSpec(request)
	return response
}

func (r Response) validateAgainstSpec(request *http.Request) {
	r.t.Helper()
	router, err := loadSpecRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	require.NoError(r.t, err)
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}), "%s %s returned %d", request.Method, request.URL.Path, r.Status)
}

// Expect fails the test unless the response has the given status.
func (r Response) Expect(status int) Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
	return r
}

// ExpectError fails the test unless the response has the given status and errorCode.
func (r Response) ExpectError(status int, errorCode openapi.ErrorCode) {
	r.t.Helper()
	var body openapi.ErrorBody
	r.Expect(status).Decode(&body)
	require.Equal(r.t, errorCode, body.ErrorCode)
}

// Decode stores the JSON body in target.
func (r Response) Decode(target any) {
	r.t.Helper()
	require.NoError(r.t, json.Unmarshal(r.Body, target))
}
