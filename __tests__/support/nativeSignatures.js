// Extracts the method signatures of our native modules from their source text.
import {parseSync, traverse} from '@babel/core';

const MODULE_NAME_PATTERN = /^Porchlight[A-Z]\w+$/;

/**
 * Returns `{moduleName, methodName, argumentCount}` for each native call in `source`. The
 * receiver is the module's own name or, in a file that names one module, `module`.
 */
export function listJavaScriptCalls(source) {
  const calls = [];
  const moduleName = source.match(/(?<=NativeModules\.)Porchlight\w+/)?.[0];
  const syntaxTree = parseSync(source, {
    configFile: false,
    parserOpts: {plugins: ['jsx']},
  });
  traverse(syntaxTree, {
    CallExpression({node}) {
      const {object, property} = node.callee;
      const receiver = object?.name ?? object?.property?.name;
      const receiverName = receiver === 'module' ? moduleName : receiver;
      if (MODULE_NAME_PATTERN.test(receiverName)) {
        calls.push({
          moduleName: receiverName,
          methodName: property.name,
          argumentCount: node.arguments.length,
        });
      }
    },
  });
  return calls;
}

/** Returns `{methodName, argumentCount}` for each `@ReactMethod`, not counting its promise. */
export function listKotlinMethods(source) {
  return [...source.matchAll(/@ReactMethod\s+fun (\w+)\(([^)]*)\)/g)].map(
    ([, methodName, parameters]) => ({
      methodName,
      argumentCount: [...parameters.matchAll(/: (?!Promise)/g)].length,
    }),
  );
}

/** Returns `{methodName, argumentCount, selector}` for each `RCT_EXTERN_METHOD`. */
export function listExternMethods(source) {
  return [...source.matchAll(/RCT_EXTERN_METHOD\((.+?)\)$/gms)].map(
    ([, signature]) => ({
      methodName: signature.match(/\w+/)[0],
      argumentCount: [...signature.matchAll(/:\((?!RCTPromise)/g)].length,
      selector: signature.match(/\w+:/g).join(''),
    }),
  );
}

/** Returns the selector of each method marked `@objc(selector:)`. */
export function listSwiftSelectors(source) {
  return [...source.matchAll(/@objc\(([\w:]+)\)\s+func /g)].map(
    ([, selector]) => selector,
  );
}
