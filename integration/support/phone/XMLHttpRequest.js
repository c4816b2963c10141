/** The part of React Native's XMLHttpRequest that the app uses, on Node's fetch. */
class XMLHttpRequest {
  HEADERS_RECEIVED = 2;
  responseText = '';
  #controller = new AbortController();
  #requestHeaders = {};
  #responseHeaders;
  #url;

  open(method, url) {
    this.#url = url;
  }

  setRequestHeader(name, value) {
    this.#requestHeaders[name] = value;
  }

  getAllResponseHeaders() {
    return [...this.#responseHeaders]
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  send() {
    this.#receiveResponse().catch(error => {
      if (!this.#controller.signal.aborted) {
        this.responseText = (error.cause ?? error).message;
        this.onerror();
      }
    });
  }

  abort() {
    this.#controller.abort();
  }

  async #receiveResponse() {
    const response = await fetch(this.#url, {
      headers: this.#requestHeaders,
      signal: this.#controller.signal,
    });
    this.status = response.status;
    this.responseURL = response.url;
    this.#responseHeaders = response.headers;
    this.readyState = this.HEADERS_RECEIVED;
    this.onreadystatechange?.();
    const decoder = new TextDecoder();
    let loaded = 0;
    for await (const chunk of response.body ?? []) {
      loaded += chunk.length;
      if (this.responseType !== 'blob') {
        this.responseText += decoder.decode(chunk, {stream: true});
      }
      this.onprogress?.({loaded});
    }
    this.response = {size: loaded, close() {}};
    this.onload?.();
  }
}

module.exports = {XMLHttpRequest};
