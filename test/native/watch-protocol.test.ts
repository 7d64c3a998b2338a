import { parseValue } from "@/lib/parse-value";
import { watchCommandSchema } from "@/lib/watch/protocol";

import commands from "../watch/fixtures/commands.json";
import replies from "../watch/fixtures/replies.json";
import { parseSwift, readSource } from "./support/native-sources";

const swiftRoot = parseSwift(readSource("targets/watch/WatchProtocol.swift"));
const kotlinSource = readSource("targets/wear/src/main/java/app/deskline/wear/WatchProtocol.kt");

const { state } = replies.incomingCallUpdate;
const commandTypes = commands.map((command) => command.type);

const EXAMPLES_BY_TYPE_NAME = [
  ["WatchCommand", Object.assign({}, ...commands)],
  ["WatchReply", replies.signedOutError],
  ["WatchError", replies.signedOutError.error],
  ["WatchState", state],
  ["WatchPerson", state.user],
  ["WatchCall", state.call],
];

function listQuotedStrings(source) {
  return [...source.matchAll(/"(\w+)"/g)].map(([, text]) => text);
}

function findSwiftType(typeName) {
  const name = { field: "name", regex: `^${typeName}$` };
  return swiftRoot.find({ rule: { kind: "class_declaration", has: name } });
}

/** Top-level Kotlin declarations are separated by blank lines. */
function findKotlinDeclaration(pattern) {
  return kotlinSource.split("\n\n").find((declaration) => pattern.test(declaration));
}

describe("TypeScript", () => {
  it.each(commands)("accepts the $type command", (command) => {
    expect(parseValue(watchCommandSchema, command)).toEqual(command);
  });
});

describe("Swift", () => {
  it.each(EXAMPLES_BY_TYPE_NAME)("declares the fields of %s", (typeName, example) => {
    const properties = findSwiftType(typeName).findAll({ rule: { kind: "property_declaration" } });
    const fieldNames = properties.map((property) => property.field("name").text());
    expect(fieldNames.sort()).toEqual(Object.keys(example).sort());
  });

  it("declares every command type", () => {
    expect(listQuotedStrings(findSwiftType("CommandType").text())).toEqual(commandTypes);
  });
});

describe("Kotlin", () => {
  it.each(EXAMPLES_BY_TYPE_NAME)("encodes or decodes the fields of %s", (typeName, example) => {
    const codec = findKotlinDeclaration(new RegExp(`fun (en|de)code${typeName}\\(`));
    expect(listQuotedStrings(codec).sort()).toEqual(Object.keys(example).sort());
  });

  it("declares every command type", () => {
    expect(listQuotedStrings(findKotlinDeclaration(/enum class/))).toEqual(commandTypes);
  });
});
