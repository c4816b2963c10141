// Command-line access to the JDK-only half of NetworkModule, for networkModule.test.js.
package com.porchlight.app

import java.util.Base64

private fun formatJsonArray(values: List<String>) = values.joinToString(",", "[", "]") { "\"$it\"" }

private fun formatChain(host: String, port: Int, timeoutMs: Int): String =
  try {
    val (certificates, protocol, isTrusted) = readCertificateChain(host, port, timeoutMs)
    val array = formatJsonArray(certificates.map { Base64.getEncoder().encodeToString(it.encoded) })
    """{"certificates": $array, "protocol": "$protocol", "trusted": $isTrusted}"""
  } catch (error: Exception) {
    """{"code": "${getFailureCode(error)}", "message": "${error.message}"}"""
  }

/** Prints JSON for `resolve <host>` or `chain <host> <port> <timeoutMs>`. */
fun main(arguments: Array<String>) {
  val (command, host) = arguments
  when (command) {
    "resolve" -> println(formatJsonArray(resolveAddresses(host)))
    "chain" -> println(formatChain(host, arguments[2].toInt(), arguments[3].toInt()))
  }
}
